# Sample guide file with model-written text. Places with an osm- ID contain data from
# OpenStreetMap (© OpenStreetMap contributors, ODbL).
city: '360630'
modelWritten: true
name: { en: Cairo, ar: القاهرة }

sections:
  - kind: overview
    title: { en: City of a thousand minarets, ar: مدينة الألف مئذنة }
    text:
      en: |-
        Cairo is several cities side by side: the boulevards of Downtown by the Nile, medieval lanes to the east, Coptic churches to the south, and the pyramids on the desert’s edge across the river.

        Give each quarter its own day. Start early, rest through the heat, and go out again after dark, when the streets are at their liveliest.
      ar: |-
        القاهرة مدن متجاورة: شوارع وسط البلد عند النيل، وحارات العصور الوسطى شرقًا، والكنائس القبطية جنوبًا، والأهرامات على حافة الصحراء وراء النهر.

        خصّص لكل حي يومًا. ابدأ مبكرًا، واسترح وقت الحر، ثم اخرج بعد الغروب حين تدب الحياة في الشوارع.
  - kind: history
    title: { en: One capital after another, ar: عاصمة بعد عاصمة }
    text:
      en: |-
        The pharaohs ruled from Memphis, a little upriver, and the Romans built a fortress on the east bank. Beside it, Amr ibn al-As founded Fustat in 641. Cairo itself was laid out by the Fatimids in 969 as a walled royal city.

        Saladin gave it the Citadel, and the Mamluk sultans filled it with mosques, schools and hospitals. In the 1860s Khedive Ismail began a new quarter inspired by Paris, which is today’s Downtown.
      ar: |-
        حكم الفراعنة من منف القريبة، وبنى الرومان حصنًا على الضفة الشرقية، وبجواره أسس عمرو بن العاص الفسطاط عام 641. أما القاهرة نفسها فقد اختطّها الفاطميون عام 969 مدينةً ملكية مسوّرة.

        شيّد صلاح الدين قلعتها، وملأها سلاطين المماليك بالمساجد والمدارس والبيمارستانات. وفي ستينيات القرن التاسع عشر بدأ الخديوي إسماعيل حيًا جديدًا على غرار باريس، هو وسط البلد اليوم.
  - kind: culture
    title: { en: Tea and long evenings, ar: شاي وسهر }
    text:
      en: |-
        The ahwa, or coffee house, is the city’s living room. People stay for hours over mint tea and backgammon, often with Umm Kulthum on the radio.

        Breakfast is ful and taameya, both made from fava beans, and lunch is often koshary. In Ramadan the days are quiet, and lantern-lit streets stay busy until dawn.
      ar: |-
        المقهى، أو «القهوة» كما يسميه أهلها، هو مجلس المدينة. يقضي فيه الناس ساعات بين الشاي بالنعناع ولعب الطاولة، وصوت أم كلثوم ينساب من المذياع.

        الفطور فول وطعمية، والغداء كشري في كثير من الأحيان. وفي رمضان يهدأ النهار، وتسهر الشوارع على ضوء الفوانيس حتى الفجر.
  - kind: practical
    title: { en: Getting around, ar: التنقل }
    text:
      en: The metro is cheap and avoids the traffic, and its middle carriages are for women. Get off at Sadat for Tahrir Square and at Mar Girgis for Coptic Cairo. In a taxi, ask for the meter or agree on the fare first.
      ar: المترو رخيص ويجنّبك الزحام، وعرباته الوسطى مخصصة للسيدات. انزل في محطة السادات لميدان التحرير، وفي مار جرجس للقاهرة القبطية. وفي سيارة الأجرة اطلب تشغيل العداد أو اتفق على الأجرة مسبقًا.
  - kind: practical
    title: { en: Good to know, ar: معلومات تهمك }
    text:
      en: The currency is the Egyptian pound. Keep small notes for tips, and a bank card for the main sites, many of which take no cash. Drink bottled water. In mosques, dress modestly and take off your shoes. Call 122 for the police and 123 for an ambulance.
      ar: العملة هي الجنيه المصري. احتفظ بفئات صغيرة للإكراميات، وببطاقة بنكية للمواقع الكبرى لأن كثيرًا منها لا يقبل النقد. اشرب المياه المعبأة، والتزم اللباس المحتشم واخلع حذاءك في المساجد. رقم الشرطة 122 والإسعاف 123.

places:
  - id: guide-cairo-giza-pyramids
    category: landmark
    type: archaeological_site
    name: { en: Pyramids of Giza, ar: أهرامات الجيزة }
    localName: أهرامات الجيزة
    lat: 29.9792
    lng: 31.1342
    address: Al Haram, Giza
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 210
    bestTime: { en: Early morning, ar: الصباح الباكر }
    amenities: [parking, restroom]
    prominence: 1000
    description:
      en: Three royal tombs and the Great Sphinx on a desert plateau. The largest pyramid is the last of the seven ancient wonders still standing.
      ar: ثلاث مقابر ملكية وتمثال أبي الهول على هضبة صحراوية. والهرم الأكبر آخر ما بقي من عجائب الدنيا السبع القديمة.
    storySource:
      en: |-
        Cleopatra lived closer in time to you than to the people who built these pyramids. They have stood here for four and a half thousand years.

        The largest belongs to King Khufu. It holds more than two million blocks and once rose a hundred and forty-six metres. Nothing taller was built anywhere for nearly four thousand years.

        The middle pyramid, built for his son Khafre, looks higher only because it stands on higher ground. See the smooth cap at its peak. Polished white limestone like that once ran down the sides and blazed in the sun.

        The builders were Egyptian work crews, fed on bread, beer and beef. We even have the logbook of one foreman, Merer, who ferried stone here by boat with a team of about forty men.

        Below them lies the Sphinx, carved from the rock of the plateau. A prince once slept in its shade and dreamed that it promised him the throne if he cleared away the sand. He did, and became Thutmose the Fourth.
      ar: |-
        زمن كليوباترا أقرب إلى زمنك منه إلى زمن بناة هذه الأهرامات. فهي قائمة هنا منذ أربعة آلاف وخمسمئة عام.

        أكبرها هرم الملك خوفو. فيه أكثر من مليوني حجر، وكان ارتفاعه مئة وستة وأربعين مترًا. ولم يُبنَ على الأرض ما هو أعلى منه قرابة أربعة آلاف عام.

        أما الهرم الأوسط، وهو لابنه خفرع، فلا يبدو أعلى إلا لأنه يقوم على أرض مرتفعة. انظر إلى الكسوة الملساء عند قمته. بمثل هذا الحجر الجيري الأبيض كانت جوانبه تلمع تحت الشمس.

        كان البناة فرقًا من العمال المصريين، طعامهم الخبز واللحم وشرابهم الجعة. وقد وصلتنا يوميات أحد رؤسائهم، واسمه مرر، وكان ينقل الحجارة إلى هنا بالمراكب مع نحو أربعين رجلًا.

        وعند السفح يربض أبو الهول، منحوتًا من صخر الهضبة. يُحكى أن أميرًا نام في ظله، فرآه في المنام يعده بالعرش إن أزاح عنه الرمال. ففعل، وصار الملك تحتمس الرابع.
    tips:
      - en: Going inside the Great Pyramid needs a separate ticket. The passage is steep, low and hot.
        ar: دخول الهرم الأكبر يتطلب تذكرة مستقلة، وممره منخفض وحار وشديد الانحدار.
      - en: Agree on the full price and length of any camel ride before you climb on.
        ar: اتفق على السعر كاملًا وعلى مدة الجولة قبل أن تركب الجمل.

  - id: osm-w10873198
    wikidata: Q201219
    category: landmark
    type: museum
    name: { en: Egyptian Museum, ar: المتحف المصري }
    localName: المتحف المصري
    lat: 30.04785
    lng: 31.2336
    address: Tahrir Square
    hours: 'Mo-Su 09:00-17:00'
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 150
    bestTime: { en: At opening time, ar: عند فتح الأبواب }
    amenities: [restroom, parking]
    website: https://egyptianmuseumcairo.eg/
    prominence: 950
    description:
      en: The rose-coloured museum on Tahrir Square, crowded since 1902 with the statues, coffins and gold of ancient Egypt.
      ar: المتحف الوردي في ميدان التحرير، تزدحم قاعاته منذ عام 1902 بتماثيل مصر القديمة وتوابيتها وذهبها.
    storySource:
      en: |-
        Egypt’s treasures once stood in a riverside building at Bulaq, until the Nile flooded it. This rose-coloured palace opened in 1902 to give them a lasting home.

        Begin with a slab of dark stone shaped like a shield. It is the Narmer Palette, five thousand years old, and it shows one king wearing the crowns of both Upper and Lower Egypt.

        Then find Khafre on his throne, and walk around to his side. A falcon, invisible from the front, folds its wings about his head. His father Khufu, who built the Great Pyramid, is here too, as an ivory figure no longer than your finger.

        Upstairs lie Yuya and Thuya, the great-grandparents of Tutankhamun, with their gilded masks and their chariot. The boy king himself was the star of these halls for a century, before his treasures moved to the Grand Egyptian Museum at Giza.

        As you leave, look for a marble tomb in the garden. It holds Auguste Mariette, who founded the collection and has never left it.
      ar: |-
        كانت كنوز مصر محفوظة في مبنى على شاطئ بولاق، إلى أن غمره فيضان النيل. ثم افتُتح هذا القصر الوردي عام 1902 ليكون لها بيتًا دائمًا.

        ابدأ بلوح من حجر داكن على هيئة درع. إنها صلاية نعرمر، وعمرها خمسة آلاف عام، وعليها ملك واحد يلبس تاجي الوجهين القبلي والبحري.

        ثم ابحث عن خفرع على عرشه، وانظر إليه من الجانب. سترى صقرًا لا يظهر من الأمام، يضم رأس الملك بجناحيه. وأبوه خوفو، باني الهرم الأكبر، حاضر أيضًا في تمثال من العاج لا يزيد على طول إصبعك.

        وفي الطابق العلوي يرقد يويا وتويا، من أجداد توت عنخ آمون، ومعهما قناعاهما المذهّبان وعربتهما. أما الملك الشاب فكان نجم هذه القاعات قرنًا، قبل أن تنتقل كنوزه إلى المتحف المصري الكبير في الجيزة.

        وعند خروجك ابحث في الحديقة عن قبر من الرخام. فيه يرقد أوغست مارييت، الذي أسس هذه المجموعة ولم يفارقها.
    tips:
      - en: Tutankhamun’s treasures are now at the Grand Egyptian Museum in Giza.
        ar: كنوز توت عنخ آمون معروضة الآن في المتحف المصري الكبير بالجيزة.
      - en: The ground floor runs clockwise in date order, so turn left at the entrance.
        ar: الطابق الأرضي مرتب زمنيًا مع اتجاه عقارب الساعة، فابدأ من يسار المدخل.

  - id: guide-cairo-khan-el-khalili
    category: market
    type: marketplace
    name: { en: Khan el-Khalili, ar: خان الخليلي }
    localName: خان الخليلي
    lat: 30.0477
    lng: 31.2622
    address: El Gamaliya
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 120
    bestTime: { en: After sunset, ar: بعد الغروب }
    prominence: 920
    description:
      en: Cairo’s great bazaar, where lanterns, copper, spices and gold have been sold for six hundred years.
      ar: أشهر أسواق القاهرة، تُباع في أزقته الفوانيس والنحاس والتوابل والذهب منذ ستمئة عام.
    storySource:
      en: |-
        Before there were shops here, there were tombs. The Fatimid caliphs lay on this spot until the 1380s, when an emir named Jaharkas al-Khalili cleared them away to build an inn for merchants.

        Such an inn was called a khan. Goods were locked up around the courtyard, traders slept upstairs, and the gate was barred at night. Pepper from India and carpets from Persia changed hands inside.

        In 1511 Sultan al-Ghuri rebuilt the quarter. Look above the lantern shops for his tall stone gateways, their hoods carved like honeycomb.

        Naguib Mahfouz was born a few lanes away and named a novel after this market. Step off the main alley and listen for small hammers. Somewhere upstairs, someone is still engraving a brass tray by hand.
      ar: |-
        قبل الدكاكين كانت هنا قبور. فقد رقد الخلفاء الفاطميون في هذا الموضع حتى أواخر القرن الرابع عشر، حين أزال الأمير جهاركس الخليلي تربتهم ليبني خانًا للتجار.

        كانت البضائع تُخزن حول الفناء، ويبيت التجار في الطوابق العليا، ويُغلق الباب إذا حلّ الليل. وفي الداخل يُباع فلفل الهند وسجاد فارس.

        وفي عام 1511 أعاد السلطان الغوري بناء الحي. ارفع بصرك فوق دكاكين الفوانيس لترى بواباته الحجرية العالية، تتوّجها مقرنصات كأقراص العسل.

        وُلد نجيب محفوظ على بعد حارات من هنا، وسمّى إحدى رواياته باسم الخان. ابتعد قليلًا عن الزقاق الرئيسي وأصغِ إلى المطارق الصغيرة، فما زال في ورشة قريبة من ينقش صينية نحاس بيده.
    tips:
      - en: Bargaining is expected. Compare a few shops before you make an offer.
        ar: المساومة معتادة هنا، فقارن بين عدة دكاكين قبل أن تعرض سعرًا.

  - id: guide-cairo-muhammad-ali-mosque
    category: landmark
    type: place_of_worship
    name: { en: Mosque of Muhammad Ali, ar: جامع محمد علي }
    localName: جامع محمد علي
    lat: 30.0287
    lng: 31.2599
    address: Citadel of Saladin, Salah Salem Road
    fee: { en: With the Citadel ticket, ar: ضمن تذكرة القلعة }
    visitMinutes: 90
    bestTime: { en: A clear morning, ar: في صباح صافٍ }
    amenities: [parking, restroom]
    prominence: 890
    description:
      en: The alabaster mosque that crowns Saladin’s Citadel, with a terrace overlooking all of Cairo.
      ar: جامع المرمر الذي يتوّج قلعة صلاح الدين، وله ساحة تطل على القاهرة كلها.
    storySource:
      en: |-
        Saladin began to fortify this hill in 1176, and Egypt was ruled from it for almost seven centuries. Yet the outline that everyone knows is the work of a much later ruler.

        Muhammad Ali came to Egypt as an Ottoman officer and made himself its master. In 1830 he began a mosque to rival those of Istanbul, with cascading domes and two minarets more than eighty metres tall.

        Its lower walls are clad in Egyptian alabaster. In the courtyard stands a clock sent by the king of France, often called his thanks for the obelisk in Paris. Cairo has long joked about the bargain, because the clock hardly ever ran.

        The pasha lies just inside the door, behind a bronze screen. Go out to the terrace afterwards and look west. On a clear day, you can see the pyramids on the horizon.
      ar: |-
        بدأ صلاح الدين تحصين هذه الربوة عام 1176، ومنها حُكمت مصر قرابة سبعة قرون. لكن صورتها التي يعرفها الجميع من صنع حاكم جاء بعده بزمن طويل.

        قدم محمد علي إلى مصر ضابطًا عثمانيًا، ثم صار سيدها. وفي عام 1830 شرع في بناء جامع يضاهي جوامع إسطنبول، بقباب متدرجة ومئذنتين يزيد ارتفاعهما على ثمانين مترًا.

        كُسيت جدرانه السفلى بالمرمر المصري. وفي صحنه ساعة أهداها ملك فرنسا، ويقال إنها ردّ على المسلة القائمة في باريس. وطالما تندّر أهل القاهرة بهذه الصفقة، فالساعة لم تكد تعمل.

        يرقد الباشا قرب المدخل خلف مقصورة من البرونز. اخرج بعد ذلك إلى الساحة وانظر غربًا، فإن كان الجو صافيًا رأيت الأهرامات في الأفق.

  - id: guide-cairo-sultan-hassan
    category: landmark
    type: place_of_worship
    name: { en: Mosque of Sultan Hassan, ar: مسجد السلطان حسن }
    localName: مسجد ومدرسة السلطان حسن
    lat: 30.0323
    lng: 31.2562
    address: Salah al-Din Square
    visitMinutes: 60
    bestTime: { en: Morning, ar: الصباح }
    prominence: 820
    description:
      en: A colossal fourteenth-century mosque and college below the Citadel, the masterpiece of Mamluk Cairo.
      ar: مسجد ومدرسة من القرن الرابع عشر عند سفح القلعة، وهو درّة العمارة المملوكية.
    storySource:
      en: |-
        Sultan Hassan began this building in 1356, partly with fortunes left ownerless by the Black Death. He was killed before it was finished, and his body was never found for the tomb.

        Follow the dark, bending passage until it bursts into light. Four immense arches face the courtyard, one for each school of Sunni law, with lamps hanging from them on long chains.
      ar: |-
        بدأ السلطان حسن هذا البناء عام 1356، وأنفق عليه فيما أنفق تركاتٍ لم يُبقِ لها الطاعون وارثًا. وقُتل قبل اكتماله، ولم يُعثر على جثمانه ليُدفن في ضريحه.

        اتبع الدهليز المعتم المتعرج حتى يفاجئك النور. أربعة إيوانات شاهقة تحيط بالصحن، لكل مذهب من المذاهب الأربعة إيوان، وتتدلى منها المشكاوات بسلاسل طويلة.
    tips:
      - en: Visit outside prayer times, and avoid Friday at midday.
        ar: اجعل جولتك في غير أوقات الصلاة، ولا سيما صلاة الجمعة.

  - id: guide-cairo-al-azhar-mosque
    category: landmark
    type: place_of_worship
    name: { en: Al-Azhar Mosque, ar: الجامع الأزهر }
    localName: الجامع الأزهر
    lat: 30.0457
    lng: 31.2627
    address: Al-Azhar Street
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 45
    bestTime: { en: Morning, ar: الصباح }
    amenities: [restroom]
    prominence: 830
    description:
      en: The first mosque of Fatimid Cairo, and a seat of learning for more than a thousand years.
      ar: أول جوامع القاهرة الفاطمية، ومنارة للعلم منذ أكثر من ألف عام.
    storySource:
      en: |-
        Al-Azhar opened for prayer in 972, when Cairo was three years old. Lessons began soon after. Each teacher sat against a column, ringed by students from as far away as Morocco and, later, Java.

        Stand in the white marble courtyard and compare the minarets, added by one ruler after another. The one with two heads belongs to Sultan al-Ghuri.
      ar: |-
        أُقيمت أول صلاة في الأزهر عام 972، وعمر القاهرة ثلاث سنوات، ثم بدأت الدروس. كان كل شيخ يجلس إلى عمود، وحوله حلقة من طلاب وفدوا عبر القرون من بلاد بعيدة كالمغرب وجاوة.

        قف في الصحن الرخامي الأبيض وقارن بين المآذن، فقد تعاقب على بنائها سلاطين وأمراء. أما ذات الرأسين فهي مئذنة السلطان الغوري.
    tips:
      - en: Cover your arms and legs. Women also need a headscarf.
        ar: يلزم لباس ساتر للذراعين والساقين، وغطاء رأس للنساء.

  - id: guide-cairo-hanging-church
    category: landmark
    type: place_of_worship
    name: { en: Hanging Church, ar: الكنيسة المعلقة }
    localName: الكنيسة المعلقة
    lat: 30.0053
    lng: 31.2302
    address: Mar Girgis Street, Old Cairo
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 40
    prominence: 760
    description:
      en: Coptic Cairo’s best-known church, built on top of a Roman gatehouse.
      ar: أشهر كنائس القاهرة القبطية، بُنيت فوق بوابة حصن روماني.
    storySource:
      en: |-
        This church really does hang. Its floor was laid across two towers of the Roman fortress of Babylon, and through a pane of glass you can look down into the drop.

        The timber roof is shaped to recall Noah’s ark. Beneath it, among screens of ebony and ivory, prayers are still sung in Coptic, the last form of the language of the pharaohs.
      ar: |-
        هذه الكنيسة معلقة حقًا. فقد مُدّت أرضيتها فوق برجين من حصن بابليون الروماني، ويمكنك أن ترى الفراغ تحتها من خلال لوح زجاجي.

        سقفها الخشبي على هيئة سفينة نوح. وتحته، بين أحجبة الأبنوس والعاج، ما زالت الصلوات تُرتَّل بالقبطية، آخر أطوار لغة الفراعنة.

  - id: osm-w30925727
    wikidata: Q12061
    category: landmark
    type: square
    name: { en: Tahrir Square, ar: ميدان التحرير }
    localName: ميدان التحرير
    lat: 30.04441
    lng: 31.23574
    hours: '24/7'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 15
    bestTime: { en: Evening, ar: المساء }
    amenities: [parking]
    prominence: 740
    description:
      en: The hub of modern Cairo, with an obelisk of Ramesses II at its centre.
      ar: قلب القاهرة الحديثة، تتوسطه مسلة لرمسيس الثاني.
    storySource:
      en: |-
        This square was first named for Khedive Ismail, and later renamed Tahrir, which means liberation. For eighteen days in 2011 it filled with protesters, until President Mubarak stepped down.

        The obelisk at its centre was carved for Ramesses the Second and lay in pieces in the Nile Delta. It was raised here in 2020, guarded by four ram-headed sphinxes from Karnak.
      ar: |-
        حمل الميدان أولًا اسم الخديوي إسماعيل، ثم صار ميدان التحرير. وفي عام 2011 امتلأ بالمتظاهرين ثمانية عشر يومًا، حتى تنحى الرئيس مبارك.

        نُحتت المسلة التي تتوسطه لرمسيس الثاني، وظلت قطعًا متناثرة في دلتا النيل. ثم أُقيمت هنا عام 2020، تحرسها أربعة كباش من الكرنك.

  - id: guide-cairo-bab-zuweila
    category: landmark
    type: monument
    name: { en: Bab Zuweila, ar: باب زويلة }
    localName: باب زويلة
    lat: 30.0428
    lng: 31.2578
    address: Al-Muizz Street
    fee: { en: Ticket required to climb, ar: الصعود بتذكرة }
    visitMinutes: 40
    prominence: 700
    description:
      en: The southern gate of the Fatimid city, topped by two minarets that you can climb.
      ar: الباب الجنوبي للمدينة الفاطمية، تعلوه مئذنتان يمكن الصعود إليهما.
    storySource:
      en: |-
        The gate dates from 1092, but its minarets came three centuries later. An emir jailed next door vowed to turn his prison into a mosque. He became Sultan al-Muayyad, and kept his word.

        In 1517 the last Mamluk sultan, Tuman Bay, was hanged from this arch. Just beyond it, the tentmakers still stitch bright cloth in their covered street.
      ar: |-
        بُني الباب عام 1092، أما مئذنتاه فجاءتا بعد ثلاثة قرون. فقد نذر أمير حُبس بجواره أن يجعل سجنه مسجدًا، ثم صار السلطان المؤيد وأوفى بنذره.

        وعلى هذا الباب شُنق طومان باي، آخر سلاطين المماليك، عام 1517. وخلفه مباشرة ما زال صنّاع الخيامية يخيطون أقمشتهم الزاهية في شارعهم المسقوف.

  - id: guide-cairo-qalawun-complex
    category: landmark
    type: monument
    name: { en: Qalawun Complex, ar: مجموعة السلطان قلاوون }
    localName: مجموعة السلطان قلاوون
    lat: 30.0495
    lng: 31.2609
    address: Al-Muizz Street
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 40
    prominence: 640
    description:
      en: A sultan’s college, hospital and dazzling mausoleum on the main street of the medieval city.
      ar: مدرسة وبيمارستان وقبة ضريح بديعة، في الشارع الأعظم للقاهرة التاريخية.
    storySource:
      en: |-
        Qalawun once fell ill in Damascus, and was cured with medicine from its hospital. He vowed to give Cairo one like it. His opened in 1285 and treated rich and poor without charge.

        Musicians were paid to soothe patients who could not sleep. Beside the wards the sultan built his tomb, where coloured light falls on granite, gilding and mother-of-pearl.
      ar: |-
        مرض قلاوون يومًا في دمشق، فعولج بأدوية من بيمارستانها، ونذر أن يبني للقاهرة مثله. وافتُتح بيمارستانه عام 1285 ليعالج الغني والفقير بلا مقابل.

        وكان فيه عازفون يؤنسون من جافاهم النوم من المرضى. وبجواره بنى السلطان ضريحه، حيث ينسكب الضوء الملوّن على الغرانيت والذهب والصدف.

  - id: guide-cairo-bab-al-futuh
    category: landmark
    type: monument
    name: { en: Bab al-Futuh, ar: باب الفتوح }
    localName: باب الفتوح
    lat: 30.0553
    lng: 31.2634
    address: Al-Muizz Street
    visitMinutes: 15
    prominence: 540
    description:
      en: The Gate of Conquests, built in 1087 at the northern end of Al-Muizz Street.
      ar: أحد أبواب القاهرة الفاطمية، بُني عام 1087 عند الطرف الشمالي لشارع المعز.
    storySource:
      en: |-
        Cairo’s first walls were mud brick. In 1087 the vizier Badr al-Jamali rebuilt them in stone, some of it taken from pharaonic temples. Hieroglyphs still show on blocks inside the ramparts.

        Pass between the round towers and you are on Al-Muizz Street. The caliphs rode along it in procession, and it runs from here to the southern gate, Bab Zuweila.
      ar: |-
        كانت أسوار القاهرة الأولى من الطوب اللبن. وفي عام 1087 أعاد الوزير بدر الجمالي بناءها بحجارة جُلب بعضها من معابد فرعونية، وما زالت النقوش الهيروغليفية ظاهرة داخل السور.

        اعبر بين البرجين المستديرين تجد نفسك في شارع المعز. فيه سارت مواكب الخلفاء، وهو يمتد من هنا إلى باب زويلة في الجنوب.

  - id: osm-n96621123
    wikidata: Q12246619
    category: landmark
    type: square
    name: { en: Talaat Harb Square, ar: ميدان طلعت حرب }
    localName: ميدان طلعت حرب
    lat: 30.04763
    lng: 31.23847
    hours: '24/7'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 15
    bestTime: { en: Evening, ar: المساء }
    prominence: 520
    description:
      en: Downtown’s most elegant crossroads, ringed by Paris-style apartment houses and bookshops.
      ar: أكثر ميادين وسط البلد أناقة، تحيط به المكتبات وعمارات على الطراز الباريسي.
    storySource:
      en: |-
        The man in the fez is Talaat Harb. In 1920 he founded Banque Misr with Egyptian money, and went on to start textile mills, a film studio and the national airline.

        On one corner, look for the mosaic doorway of Groppi. For decades, fashionable Cairo came to this Swiss tearoom for ice cream, dancing and gossip.
      ar: |-
        صاحب الطربوش هو طلعت حرب. أسس بنك مصر عام 1920 بأموال مصرية، ثم أنشأ مصانع للغزل والنسيج، واستوديو للسينما، وشركة الطيران الوطنية.

        وعلى إحدى النواصي مدخل جروبي المزين بالفسيفساء. ظل وجهاء القاهرة عقودًا يقصدون هذا المحل السويسري للمثلجات والرقص وتبادل الأخبار.

  - id: osm-w107511575
    wikidata: Q1756487
    category: landmark
    type: attraction
    name: { en: Yacoubian Building, ar: عمارة يعقوبيان }
    localName: عمارة يعقوبيان
    lat: 30.05104
    lng: 31.24047
    address: 34 Talaat Harb Street
    visitMinutes: 10
    prominence: 430
    description:
      en: The 1930s apartment house that gave its name to a bestselling novel.
      ar: عمارة من ثلاثينيات القرن العشرين، حملت اسمها رواية ذائعة الصيت.
    storySource:
      en: |-
        An Armenian businessman built this Art Deco block in the 1930s for well-to-do tenants. Decades later a dentist named Alaa Al Aswany had a clinic here.

        His novel of 2002 filled it with faded aristocrats, new millionaires and poor families on the roof. He made the building far grander than it is, so many readers walk straight past.
      ar: |-
        بنى رجل أعمال أرمني هذه العمارة في الثلاثينيات لسكان ميسورين. وبعد عقود كانت فيها عيادة لطبيب أسنان اسمه علاء الأسواني.

        وفي روايته الصادرة عام 2002 أسكنها أرستقراطيين أفل نجمهم، وأثرياء جددًا، وأسرًا فقيرة فوق السطح. وقد صوّرها أفخم بكثير مما هي، حتى إن قراءها يمرون بها ولا ينتبهون.
    tips:
      - en: People live here, so see it from the street.
        ar: العمارة مسكونة، فاكتفِ بمشاهدتها من الشارع.

  - id: osm-w28828010
    wikidata: Q2919031
    category: landmark
    type: place_of_worship
    name: { en: Shaar Hashamayim Synagogue, ar: معبد شعار هشامايم }
    localName: شعار هشامايم
    lat: 30.05141
    lng: 31.24375
    address: Adly Street
    visitMinutes: 15
    prominence: 420
    description:
      en: Downtown’s monumental synagogue, with palm trees carved across a front that recalls an Egyptian temple.
      ar: المعبد اليهودي الكبير في وسط البلد، تزين واجهتَه نقوش نخيل تذكّر بالمعابد المصرية القديمة.
    storySource:
      en: |-
        Its name means the Gate of Heaven. Cairo’s leading Jewish families built it at the turn of the twentieth century, borrowing the look of a pharaonic temple to show how deep their Egyptian roots ran.

        Some eighty thousand Jews lived in Egypt in the 1940s. Within thirty years nearly all had left or been forced out, and the great hall now stands mostly silent.
      ar: |-
        معنى اسمه «بوابة السماء». بنته كبرى العائلات اليهودية في القاهرة مطلع القرن العشرين، واستوحت طراز المعابد الفرعونية تعبيرًا عن عمق جذورها في مصر.

        عاش في مصر نحو ثمانين ألف يهودي في الأربعينيات. وخلال ثلاثين عامًا رحل معظمهم أو أُجبروا على الرحيل، وبقيت القاعة الكبيرة صامتة أغلب الأيام.

  - id: guide-cairo-civilization-museum
    category: landmark
    type: museum
    name: { en: National Museum of Egyptian Civilization, ar: المتحف القومي للحضارة المصرية }
    localName: المتحف القومي للحضارة المصرية
    lat: 30.0083
    lng: 31.2483
    address: El Fustat Road, Ain el-Sira
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 120
    amenities: [parking, restroom, stepFree]
    prominence: 690
    description:
      en: A spacious modern museum in Fustat, and the resting place of the royal mummies.
      ar: متحف حديث فسيح في الفسطاط، وفيه ترقد المومياوات الملكية.
    storySource:
      en: |-
        One night in April 2021, eighteen kings and four queens crossed Cairo in a golden procession. They were the royal mummies, on their way here from Tahrir Square.

        Hatshepsut and Ramesses the Great now rest downstairs, in dim passages that recall the Valley of the Kings. Above them, a single hall follows Egyptian life from prehistory to modern times.
      ar: |-
        في ليلة من أبريل 2021 عبر ثمانية عشر ملكًا وأربع ملكات شوارع القاهرة في موكب ذهبي. كانت تلك المومياوات الملكية في طريقها من ميدان التحرير إلى هنا.

        ترقد حتشبسوت ورمسيس الثاني اليوم في الطابق السفلي، في ممرات خافتة الضوء تحاكي وادي الملوك. وفوقهما قاعة واحدة تروي حياة المصريين من عصور ما قبل التاريخ إلى العصر الحديث.

  - id: guide-cairo-cairo-tower
    category: experience
    type: viewpoint
    name: { en: Cairo Tower, ar: برج القاهرة }
    localName: برج القاهرة
    lat: 30.0459
    lng: 31.2243
    address: Gezira Island, Zamalek
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 60
    bestTime: { en: Sunset, ar: عند الغروب }
    amenities: [restroom]
    prominence: 780
    description:
      en: A 187-metre lattice tower on an island in the Nile, with a view from the Citadel to the pyramids.
      ar: برج ارتفاعه 187 مترًا على جزيرة في النيل، يمتد المشهد من قمته من القلعة إلى الأهرامات.
    storySource:
      en: |-
        The tower opened in 1961, wrapped in a concrete lattice that flares at the top like a lotus. It stands about forty metres higher than the Great Pyramid ever did.

        The story goes that President Nasser paid for it with American money meant to buy his goodwill. He spent it on something that the American embassy could not help seeing.
      ar: |-
        افتُتح البرج عام 1961، تلفّه شبكة خرسانية تتفتح عند القمة كزهرة اللوتس. وهو أعلى من الهرم الأكبر يوم اكتماله بنحو أربعين مترًا.

        ويُحكى أن الرئيس عبد الناصر بناه بأموال أمريكية أُريد بها كسب ودّه، فأنفقها على شيء لا تملك السفارة الأمريكية إلا أن تراه.

  - id: guide-cairo-al-azhar-park
    category: experience
    type: park
    name: { en: Al-Azhar Park, ar: حديقة الأزهر }
    localName: حديقة الأزهر
    lat: 30.0407
    lng: 31.2649
    address: Salah Salem Road
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 90
    bestTime: { en: Sunset, ar: عند الغروب }
    amenities: [parking, restroom, stepFree]
    prominence: 660
    description:
      en: Thirty hectares of palms, lawns and fountains above the roofs of the old city.
      ar: ثلاثون هكتارًا من النخيل والمروج والنوافير، تطل على أسطح المدينة القديمة.
    storySource:
      en: |-
        For five hundred years, Cairo tipped its rubble on this hill. Some eighty thousand truckloads were moved before the park opened in 2005.

        As the workers dug, a city wall from the age of Saladin emerged, towers and all. Stay until sunset, when the call to prayer rises from the minarets below, one after another.
      ar: |-
        ظلت القاهرة خمسمئة عام تلقي أنقاضها على هذا التل. ونُقلت منه حمولة نحو ثمانين ألف شاحنة قبل أن تُفتتح الحديقة عام 2005.

        وأثناء الحفر ظهر سور من عصر صلاح الدين بأبراجه. ابقَ حتى الغروب، حين يرتفع الأذان من المآذن واحدة بعد أخرى.

  - id: osm-w98244292
    category: market
    type: marketplace
    name: { en: Bab al-Louq Market, ar: سوق باب اللوق }
    localName: سوق خضار باب اللوق
    lat: 30.04424
    lng: 31.23982
    visitMinutes: 20
    bestTime: { en: Morning, ar: الصباح }
    prominence: 320
    description:
      en: A weathered market hall of 1912, where grocers and butchers still trade under an iron roof.
      ar: سوق مسقوفة عتيقة من عام 1912، ما زال باعة الخضار والجزارون يعملون تحت سقفها الحديدي.

  - id: osm-w767418990
    category: restaurant
    type: restaurant
    name: { en: Koshary Abou Tarek, ar: كشري أبو طارق }
    localName: كشري أبو طارق
    lat: 30.05025
    lng: 31.23773
    address: Champollion Street
    amenities: [restroom]
    cuisines: [egyptian]
    diets: [vegetarian]
    prominence: 360
    description:
      en: Several floors devoted to one meat-free dish of rice, lentils and pasta under tomato sauce and crisp onions.
      ar: عدة طوابق لطبق نباتي واحد من الأرز والعدس والمعكرونة، تعلوه الصلصة والبصل المقرمش.

  - id: osm-n2789855480
    category: restaurant
    type: restaurant
    name: { en: Felfela, ar: مطعم فلفلة }
    lat: 30.04658
    lng: 31.2382
    address: Hoda Shaarawi Street
    hours: 'Mo-Su 10:00-24:00'
    cuisines: [egyptian]
    diets: [vegetarian]
    website: https://felfelaegypt.com/menu/
    phone: '+20 2 2390 0784'
    prominence: 320
    description:
      en: A Downtown institution for ful, taameya and grills, served in a long, eccentrically decorated hall.
      ar: مطعم عريق في وسط البلد يقدم الفول والطعمية والمشويات في قاعة طويلة طريفة الزينة.

  - id: osm-n7159479085
    category: restaurant
    type: restaurant
    name: { en: Fasahat Soumaya, ar: فسحة سمية }
    localName: فسحة سمية
    lat: 30.04585
    lng: 31.24029
    cuisines: [egyptian]
    prominence: 280
    description:
      en: A tiny dining room with a short menu of Egyptian home cooking that changes daily.
      ar: مطعم صغير يقدم أصنافًا قليلة من الطبخ المصري البيتي تتغير كل يوم.

  - id: osm-n6553803585
    category: restaurant
    type: restaurant
    name: { en: Sabaya, ar: مطعم صبايا }
    lat: 30.04243
    lng: 31.23264
    address: Semiramis Hotel, Corniche El Nil
    amenities: [parking, restroom]
    cuisines: [lebanese]
    prominence: 260
    description:
      en: Lebanese mezze and charcoal grills in a hotel on the Nile.
      ar: مقبلات لبنانية ومشويات على الفحم في فندق على النيل.

  - id: guide-cairo-el-fishawy
    category: cafe
    type: cafe
    name: { en: El Fishawy, ar: مقهى الفيشاوي }
    localName: قهوة الفيشاوي
    lat: 30.0474
    lng: 31.2625
    address: Khan el-Khalili
    bestTime: { en: Late evening, ar: آخر المساء }
    cuisines: [coffee_shop, tea]
    prominence: 380
    description:
      en: Mint tea among huge old mirrors, in a bazaar alley where it has been poured for over two centuries.
      ar: شاي بالنعناع بين مرايا عتيقة ضخمة، في زقاق من أزقة الخان يُقدَّم فيه منذ أكثر من قرنين.

  - id: osm-n1262216203
    wikidata: Q6866455
    category: cafe
    type: cafe
    name: { en: Café Riche, ar: مقهى ريش }
    localName: قهوة ريش
    lat: 30.04697
    lng: 31.23824
    address: 17 Talaat Harb Street
    visitMinutes: 40
    prominence: 350
    description:
      en: The wood-panelled haunt of Cairo’s writers and revolutionaries since 1908.
      ar: ملتقى أدباء القاهرة وثوارها منذ عام 1908.
    storySource:
      en: |-
        During the revolution of 1919, it is said, leaflets against British rule were printed in the cellar of this café. An old printing press was found down there decades later.

        The young Umm Kulthum sang here, and Naguib Mahfouz held a weekly circle at these tables. Look along the walls, where the old regulars watch from their photographs.
      ar: |-
        يقال إن منشورات ثورة 1919 ضد الاحتلال البريطاني كانت تُطبع في قبو هذا المقهى. وبعد عقود عُثر فيه على مطبعة قديمة.

        هنا غنّت أم كلثوم في شبابها، وعلى هذه الموائد عقد نجيب محفوظ ندوته الأسبوعية. تأمّل الجدران، فرواد المقهى القدامى يطلون عليك من صورهم.

  - id: osm-n331150968
    category: cafe
    type: cafe
    name: { en: Al Horreya Café, ar: مقهى الحرية }
    localName: الحرية
    lat: 30.04523
    lng: 31.24046
    address: Falaki Square, Bab al-Louq
    hours: 'Mo-Su 06:00-03:00'
    amenities: [parking]
    phone: '+20 2 2392 0397'
    prominence: 290
    description:
      en: A high-ceilinged 1930s café and bar where chess players, students and artists share the tables.
      ar: مقهى وحانة من الثلاثينيات بسقف عالٍ، يتقاسم موائده لاعبو الشطرنج والطلاب والفنانون.

walks:
  - id: cairo-downtown-stories
    title: { en: Downtown stories, ar: حكايات وسط البلد }
    description:
      en: Start among the pharaohs, cross Tahrir Square and follow writers, bankers and revolutionaries through Khedive Ismail’s Cairo.
      ar: ابدأ بين الفراعنة، واعبر ميدان التحرير، ثم اقتفِ أثر الأدباء ورجال المال والثوار في القاهرة الخديوية.
    stops:
      - osm-w10873198
      - osm-w30925727
      - osm-n1262216203
      - osm-n96621123
      - osm-w107511575
      - osm-w28828010

  - id: cairo-gate-to-gate
    title: { en: From gate to gate, ar: من باب إلى باب }
    description:
      en: Cross the medieval city from north to south, past a sultan’s hospital, the great bazaar and Al-Azhar.
      ar: اعبر القاهرة الفاطمية من شمالها إلى جنوبها، مرورًا بمجموعة قلاوون وخان الخليلي والأزهر.
    stops:
      - guide-cairo-bab-al-futuh
      - guide-cairo-qalawun-complex
      - guide-cairo-khan-el-khalili
      - guide-cairo-al-azhar-mosque
      - guide-cairo-bab-zuweila
