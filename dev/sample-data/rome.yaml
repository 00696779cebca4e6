# Sample guide file with model-written text. Places with an osm- ID contain data from
# OpenStreetMap (© OpenStreetMap contributors, ODbL).
city: '3169070'
modelWritten: true
name: { en: Rome, ar: روما }

sections:
  - kind: overview
    title: { en: A city in layers, ar: مدينة من طبقات }
    text:
      en: |-
        Rome rarely throws anything away. Temples became churches, a stadium became a square, and an emperor’s tomb became the popes’ fortress.

        The historic centre lies mostly on the east bank of the Tiber and is best seen on foot. The Colosseum and the Pantheon are only half an hour apart.
      ar: |-
        قلّما تتخلى روما عن شيء من ماضيها. فالمعابد صارت كنائس، والملعب صار ساحة، وضريح الإمبراطور صار حصنًا للبابوات.

        يقع معظم المركز التاريخي على الضفة الشرقية لنهر التيبر، وخير وسيلة لاكتشافه المشي، فليس بين الكولوسيوم والبانثيون سوى نصف ساعة.
  - kind: history
    title: { en: From huts to empire, ar: من الأكواخ إلى الإمبراطورية }
    text:
      en: |-
        Legend says that Romulus founded Rome on the Palatine Hill in 753 BC. Kings gave way to a republic, and the republic to emperors. By the second century the city held perhaps a million people.

        After the western empire fell in 476, Rome shrank to a town among ruins. The popes rebuilt it with the help of Michelangelo, Bernini and Borromini, and in 1871 it became the capital of a united Italy.
      ar: |-
        تقول الأسطورة إن رومولوس أسس روما على تل بالاتين عام 753 قبل الميلاد. حكمها الملوك، ثم صارت جمهورية فإمبراطورية، وبلغ عدد سكانها في القرن الثاني نحو مليون نسمة.

        وبعد سقوط الإمبراطورية الغربية عام 476 انكمشت حتى غدت بلدة بين الأطلال. ثم أعاد البابوات إعمارها على أيدي مايكل أنجلو وبرنيني وبوروميني، وأصبحت عام 1871 عاصمة إيطاليا الموحدة.
  - kind: culture
    title: { en: At the Roman table, ar: على مائدة روما }
    text:
      en: |-
        Four pastas define the city’s cooking: cacio e pepe, gricia, carbonara and amatriciana. All but cacio e pepe are made with cured pork.

        Coffee is drunk quickly at the counter, where it usually costs less than at a table. Dinner seldom starts before eight.
      ar: |-
        يقوم مطبخ المدينة على أربعة أطباق من المعكرونة: كاتشو إي بيبي، وغريتشا، وكاربونارا، وأماتريتشانا. ويدخل لحم الخنزير المقدد فيها جميعًا عدا الأول.

        يشرب أهل روما قهوتهم وقوفًا، وهي هكذا أرخص عادةً منها على الطاولة. ونادرًا ما يبدأ العشاء قبل الثامنة.
  - kind: practical
    title: { en: Getting around, ar: التنقل }
    text:
      en: Metro lines A and B cross at Termini station, where the express train from Fiumicino airport also arrives. Validate paper tickets as you board, and wear shoes that can cope with cobbles.
      ar: يلتقي خطا المترو الرئيسيان في محطة تيرميني، وإليها يصل القطار السريع من مطار فيوميتشينو. اختم تذكرتك الورقية عند الركوب، وانتعل حذاءً يناسب الشوارع المرصوفة بالحجارة.
  - kind: practical
    title: { en: Good to know, ar: معلومات تهمك }
    text:
      en: The currency is the euro and the emergency number is 112. The small iron street fountains, called nasoni, give free drinking water. Cover your shoulders and knees in churches, and watch your pockets on crowded buses.
      ar: العملة هي اليورو، ورقم الطوارئ 112. مياه الصنابير الحديدية في الشوارع، وتسمى «نازوني»، مجانية وصالحة للشرب. غطِّ كتفيك وركبتيك في الكنائس، وانتبه لمتعلقاتك في الحافلات المزدحمة.

places:
  - id: osm-r1834818
    wikidata: Q10285
    category: landmark
    type: archaeological_site
    name: { en: Colosseum, ar: الكولوسيوم }
    localName: Colosseo
    lat: 41.89026
    lng: 12.49237
    address: Piazza del Colosseo
    hours: 'Mar 29-Sep 30 08:30-19:15; Oct 01-Oct 24 08:30-18:30; Oct 25-Mar 28 08:30-16:30; Jan 01 off; Dec 25 off'
    fee: { en: From €18, ar: ابتداءً من 18 يورو }
    visitMinutes: 90
    bestTime: { en: Early morning, ar: الصباح الباكر }
    amenities: [restroom]
    website: https://colosseo.it/
    phone: '+39 06 3996 7700'
    prominence: 1000
    description:
      en: The largest amphitheatre of the Roman world, opened in AD 80. Some fifty thousand people came here to watch gladiators and wild animal hunts.
      ar: أكبر مدرّج في العالم الروماني، افتُتح عام 80 للميلاد. كان يقصده نحو خمسين ألف متفرج لمشاهدة المصارعين وعروض صيد الوحوش.
    storySource:
      en: |-
        Before the arena stood here, this valley held a lake. It belonged to the emperor Nero, who had turned the heart of Rome into his private palace.

        Vespasian drained the lake and gave the ground back to the city. He paid for the work with plunder from Jerusalem, and in the year 80 his son Titus opened the amphitheatre with a hundred days of games.

        Look at the lowest arches. There were eighty, and above some you can still read the gate number. Senators sat beside the sand, while women and the poor climbed to the top, where sailors hauled a vast awning against the sun.

        Under the wooden floor lay a maze of passages lit by oil lamps. Teams of men turned winches in the gloom, and a leopard or a bear rose through a trapdoor into the roar of the crowd.

        When the games ended, the building served as housing, a fortress and a quarry. An earthquake in 1349 brought down its southern side. The holes that pit the stone were left by people digging out its iron clamps.
      ar: |-
        قبل أن تقوم هذه الحلبة، كانت في الوادي بحيرة يملكها الإمبراطور نيرون، الذي جعل قلب روما قصرًا خاصًا به.

        جفّف فسباسيان البحيرة وأعاد الأرض إلى أهل المدينة، وموّل البناء من غنائم القدس. وفي عام 80 افتتح ابنه تيتوس المدرّج بألعاب دامت مئة يوم.

        انظر إلى الأقواس السفلى. كانت ثمانين قوسًا، وما زال رقم البوابة مقروءًا فوق بعضها. كان أعضاء مجلس الشيوخ يجلسون قرب الرمال، أما النساء والفقراء فيصعدون إلى القمة، حيث يشدّ البحّارة مظلة هائلة تحجب الشمس.

        وتحت الأرضية الخشبية امتدت متاهة من الممرات تضيئها قناديل الزيت. هناك كان الرجال يديرون الروافع في العتمة، فيخرج نمر أو دب من باب خفي وسط هدير الجمهور.

        ولما انتهت الألعاب صار المبنى مساكن، ثم حصنًا، ثم مقلعًا للحجارة، وأسقط زلزال عام 1349 جانبه الجنوبي. أما الثقوب التي تملأ جدرانه فقد خلّفها من انتزعوا مشابكه الحديدية.
    tips:
      - en: Book a timed ticket in advance and bring ID that matches the name on it.
        ar: احجز تذكرتك وموعد دخولك مسبقًا، وأحضر هوية تطابق الاسم المدوّن عليها.
      - en: The same ticket admits you to the Roman Forum and the Palatine Hill.
        ar: تشمل التذكرة نفسها دخول المنتدى الروماني وتل بالاتين.

  - id: guide-rome-pantheon
    wikidata: Q99309
    category: landmark
    type: place_of_worship
    name: { en: Pantheon, ar: البانثيون }
    localName: Pantheon
    lat: 41.8986
    lng: 12.4769
    address: Piazza della Rotonda
    hours: 'Mo-Su 09:00-19:00'
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 45
    bestTime: { en: Around noon, ar: وقت الظهيرة }
    amenities: [stepFree]
    prominence: 970
    description:
      en: Ancient Rome’s best-preserved building, under the largest unreinforced concrete dome in the world.
      ar: أفضل مباني روما القديمة حفظًا، تعلوه أكبر قبة من الخرسانة غير المسلحة في العالم.
    storySource:
      en: |-
        The great letters over the porch say that Marcus Agrippa built this. In fact his temple burned down. What you see was finished around the year 125 under Hadrian, who kept the old name on the front.

        Each of the sixteen columns is a single piece of granite weighing about sixty tonnes. They were cut in Egypt, floated down the Nile and shipped across the sea.

        Step inside and look up. The dome is forty-three metres wide, and its crown is just as far above the floor. The builders mixed heavy stone into the concrete at the bottom and light volcanic rock at the top.

        The opening at the centre has never held glass. A disc of sunlight travels across the walls all day, and when it rains, the water slips away through small holes in the marble.

        The Pantheon survived because it became a church in 609. Two kings of Italy lie here, and so does Raphael, who died at thirty-seven and asked to be buried beneath this dome.
      ar: |-
        تقول الحروف الكبيرة فوق الرواق إن ماركوس أغريبا هو من بنى هذا المكان، لكن معبده احترق. أما ما تراه فقد اكتمل نحو عام 125 في عهد هادريان، الذي أبقى الاسم القديم على الواجهة.

        كل عمود من الأعمدة الستة عشر قطعة واحدة من الغرانيت تزن نحو ستين طنًا. قُطعت في مصر، وحملها النيل، ثم عبرت بها السفن البحر.

        ادخل وارفع بصرك. قطر القبة ثلاثة وأربعون مترًا، وهو نفسه ارتفاع قمتها عن الأرض. خلط البناؤون خرسانتها بحجارة ثقيلة في الأسفل، وبصخر بركاني خفيف في الأعلى.

        لم تعرف الفتحة التي تتوسطها الزجاج قط. يطوف منها قرص الشمس على الجدران طوال النهار، وإذا هطل المطر انسرب الماء عبر ثقوب صغيرة في الرخام.

        نجا البانثيون لأنه صار كنيسة عام 609. يرقد فيه اثنان من ملوك إيطاليا، والرسام رافاييل الذي رحل في السابعة والثلاثين وأوصى بأن يُدفن تحت هذه القبة.
    tips:
      - en: It is a working church, so visits pause during Mass.
        ar: ما زال المبنى كنيسة، ولذلك تتوقف الزيارات أثناء القداس.

  - id: guide-rome-trevi-fountain
    wikidata: Q185382
    category: landmark
    type: fountain
    name: { en: Trevi Fountain, ar: نافورة تريفي }
    localName: Fontana di Trevi
    lat: 41.9009
    lng: 12.4833
    address: Piazza di Trevi
    fee: { en: Free from the square, ar: المشاهدة من الساحة مجانية }
    visitMinutes: 30
    bestTime: { en: Sunrise, ar: عند الشروق }
    prominence: 950
    description:
      en: Rome’s grandest Baroque fountain, fed by an aqueduct that is two thousand years old.
      ar: أفخم نوافير روما الباروكية، تغذيها قناة مائية عمرها ألفا عام.
    storySource:
      en: |-
        You hear the Trevi before you see it. Its water comes along an aqueduct opened in 19 BC, named for a girl who is said to have led thirsty soldiers to the spring.

        Nicola Salvi began the fountain in 1732, turning the whole side of a palace into a stage. The work took thirty years, and he did not live to see it finished.

        The giant in the middle is Oceanus, riding a shell. Look at his two horses. One rears and the other is calm, for they are the two moods of the sea.

        Throw a coin over your shoulder, people say, and you will return to Rome. More than a million euros land in the basin each year, and go to a charity that feeds the city’s poor.
      ar: |-
        تسمع نافورة تريفي قبل أن تراها. يصلها الماء عبر قناة افتُتحت عام 19 قبل الميلاد، ونُسبت إلى فتاة يُحكى أنها دلّت جنودًا عطاشًا على النبع.

        بدأ نيكولا سالفي بناءها عام 1732، فحوّل جدار قصر بأكمله إلى مسرح. استغرق العمل ثلاثين عامًا، ومات قبل أن يراه مكتملًا.

        العملاق في الوسط هو أوقيانوس، يعتلي صدفة. تأمّل حصانيه، فأحدهما جامح والآخر وديع، كحال البحر في هياجه وسكونه.

        يقولون إن من يلقي قطعة نقود من فوق كتفه يعود إلى روما. وهكذا يستقر في الحوض أكثر من مليون يورو كل عام، تذهب إلى جمعية خيرية تطعم فقراء المدينة.
    tips:
      - en: Access to the edge of the basin is controlled and may need a ticket.
        ar: الوصول إلى حافة الحوض منظَّم، وقد يتطلب تذكرة.

  - id: guide-rome-roman-forum
    wikidata: Q180212
    category: landmark
    type: archaeological_site
    name: { en: Roman Forum, ar: المنتدى الروماني }
    localName: Foro Romano
    lat: 41.8925
    lng: 12.4853
    address: Largo della Salara Vecchia
    fee: { en: With the Colosseum ticket, ar: ضمن تذكرة الكولوسيوم }
    visitMinutes: 120
    bestTime: { en: Morning, ar: الصباح }
    amenities: [restroom]
    website: https://colosseo.it/
    prominence: 930
    description:
      en: The valley of temples, law courts and arches from which Rome was governed for a thousand years.
      ar: وادي المعابد والمحاكم وأقواس النصر، ومنه حُكمت روما ألف عام.
    storySource:
      en: |-
        This was once a marsh between the hills. The early Romans drained it and made a marketplace, and the marketplace became the centre of an empire.

        The tall, plain brick building is the Senate house. Beyond it, eight columns remain of the Temple of Saturn, where the state kept its gold and silver.

        In a small round temple, six priestesses called the Vestals tended a fire that was never allowed to die. A few steps away, a crowd cremated Julius Caesar in 44 BC. Visitors still leave flowers on the spot.

        Centuries of floods and rubble buried it all, and Romans came to call this place the cow field. The paving under your feet saw daylight again only when archaeologists dug down to it.
      ar: |-
        كان هذا المكان مستنقعًا بين التلال. جفّفه الرومان الأوائل وجعلوه سوقًا، ثم صارت السوق قلب إمبراطورية.

        المبنى العالي البسيط المشيد بالآجر هو مقر مجلس الشيوخ. وعلى مقربة منه ثمانية أعمدة بقيت من معبد ساتورن، حيث كانت الدولة تحفظ ذهبها وفضتها.

        وفي معبد دائري صغير كانت ست كاهنات يحرسن نار فيستا كي لا تنطفئ أبدًا. وعلى بعد خطوات أحرقت الجموع جثمان يوليوس قيصر عام 44 قبل الميلاد، وما زال الزوار يضعون الزهور هناك.

        ثم طمرت الفيضانات والأنقاض كل شيء، حتى سمّى أهل روما المكان «حقل الأبقار». ولم ترَ الحجارة التي تحت قدميك النور من جديد إلا على أيدي علماء الآثار.
    tips:
      - en: There is little shade and the paving is uneven. Bring a hat and a water bottle.
        ar: الظل قليل والأرض غير مستوية، فأحضر قبعة وزجاجة ماء.

  - id: guide-rome-st-peters-basilica
    wikidata: Q12512
    category: landmark
    type: place_of_worship
    name: { en: St Peter’s Basilica, ar: كاتدرائية القديس بطرس }
    localName: Basilica di San Pietro
    lat: 41.9022
    lng: 12.4539
    address: Piazza San Pietro, Città del Vaticano
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 120
    bestTime: { en: Early morning, ar: الصباح الباكر }
    amenities: [restroom, stepFree]
    prominence: 920
    description:
      en: The Vatican’s great church, with Michelangelo’s dome above and his Pietà inside.
      ar: كنيسة الفاتيكان الكبرى، تعلوها قبة مايكل أنجلو وتضم تمثاله «الرحمة».
    storySource:
      en: |-
        This church took a hundred and twenty years to build, over the place where tradition says the apostle Peter was buried. Michelangelo took charge in his seventies and never saw his dome completed.

        Bernini added the colonnades, which he imagined as two arms gathering in the crowd. Stand on one of the stone discs near the obelisk, and four rows of columns fall into one.
      ar: |-
        استغرق بناء هذه الكنيسة مئة وعشرين عامًا، فوق الموضع الذي يُروى أن القديس بطرس دُفن فيه. تولى مايكل أنجلو العمل وقد جاوز السبعين، ولم يرَ قبته مكتملة.

        ثم أضاف برنيني الرواقين، وتخيّلهما ذراعين تحتضنان الجموع. قف على أحد القرصين الحجريين قرب المسلة، وسترى صفوف الأعمدة الأربعة صفًا واحدًا.
    tips:
      - en: Allow time for the security queue. Climbing the dome needs a ticket.
        ar: خصّص وقتًا لطابور التفتيش. أما صعود القبة فيتطلب تذكرة.

  - id: guide-rome-castel-sant-angelo
    wikidata: Q486382
    category: landmark
    type: castle
    name: { en: Castel Sant’Angelo, ar: قلعة سانت أنجلو }
    localName: Castel Sant'Angelo
    lat: 41.9031
    lng: 12.4663
    address: Lungotevere Castello 50
    hours: 'Tu-Su 09:00-19:30'
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 90
    bestTime: { en: Late afternoon, ar: قبيل الغروب }
    amenities: [restroom]
    prominence: 850
    description:
      en: Hadrian’s riverside tomb, later a papal fortress and prison, with a terrace that overlooks the whole city.
      ar: ضريح هادريان على ضفة النهر، صار حصنًا للبابوات وسجنًا، وله شرفة تطل على المدينة كلها.
    storySource:
      en: |-
        The emperor Hadrian built this great drum as his tomb. In 590, the story goes, Pope Gregory saw an angel on its summit sheathing a sword, and knew that a plague was over.

        Later popes made it their fortress, joined to the Vatican by a raised passage. In 1527 Clement the Seventh fled along it while an invading army sacked the city below.
      ar: |-
        شيّد الإمبراطور هادريان هذا البناء الأسطواني ليكون ضريحه. ويُحكى أن البابا غريغوريوس رأى على قمته عام 590 ملاكًا يغمد سيفه، فعلم أن الطاعون قد انتهى.

        ثم اتخذه البابوات حصنًا، ووصلوه بالفاتيكان بممر مرتفع. وعبر هذا الممر فرّ كليمنت السابع عام 1527، بينما كان الغزاة ينهبون المدينة.

  - id: guide-rome-spanish-steps
    category: landmark
    type: monument
    name: { en: Spanish Steps, ar: السلالم الإسبانية }
    localName: Scalinata di Trinità dei Monti
    lat: 41.906
    lng: 12.4828
    address: Piazza di Spagna
    hours: '24/7'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 30
    bestTime: { en: Sunset, ar: عند الغروب }
    prominence: 830
    description:
      en: A sweeping eighteenth-century staircase between a boat-shaped fountain and a twin-towered church.
      ar: درج فسيح من القرن الثامن عشر، يصعد من نافورة على هيئة قارب إلى كنيسة ذات برجين.
    storySource:
      en: |-
        The Spanish Steps were paid for by a Frenchman and designed by an Italian. They opened in 1725, and owe their name to the Spanish embassy in the square below.

        At their foot lies a half-sunken stone boat, set low because the water pressure was weak. In the house to the right, the poet John Keats spent his last winter listening to it.
      ar: |-
        موّل السلالم الإسبانية رجل فرنسي، وصممها معماري إيطالي. افتُتحت عام 1725، وأخذت اسمها من السفارة الإسبانية في الساحة.

        عند أسفلها نافورة على هيئة قارب نصف غارق، بُنيت منخفضة لضعف ضغط الماء. وفي البيت الذي على اليمين قضى الشاعر جون كيتس شتاءه الأخير يصغي إلى خريرها.
    tips:
      - en: Sitting or eating on the steps can earn you a fine.
        ar: قد يعرّضك الجلوس أو الأكل على الدرج لغرامة.

  - id: guide-rome-piazza-navona
    category: landmark
    type: square
    name: { en: Piazza Navona, ar: ساحة نافونا }
    lat: 41.899
    lng: 12.4731
    hours: '24/7'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 40
    bestTime: { en: Evening, ar: المساء }
    prominence: 820
    description:
      en: A long Baroque square with three fountains, laid over the track of an ancient stadium.
      ar: ساحة باروكية مستطيلة فيها ثلاث نوافير، قامت فوق مضمار ملعب قديم.
    storySource:
      en: |-
        Notice the shape of this square, long and rounded at one end. You are standing on the running track of Domitian’s stadium, and the houses rest on its seats.

        In the centre, Bernini’s fountain of 1651 gathers four rivers: the Danube, the Ganges, the Río de la Plata and the Nile. The Nile hides his face, because no one in Europe knew where his waters began.
      ar: |-
        لاحظ شكل الساحة، فهي طويلة ومستديرة من أحد طرفيها. إنك تقف على مضمار ملعب دوميتيان، والبيوت من حولك قائمة على مدرجاته.

        في الوسط تجمع نافورة برنيني، التي اكتملت عام 1651، أربعة أنهار: الدانوب والغانج ولابلاتا والنيل. ويخفي النيل وجهه، لأن أحدًا في أوروبا لم يكن يعرف منبعه.

  - id: osm-w131564482
    wikidata: Q186282
    category: landmark
    type: place_of_worship
    name: { en: Santa Maria Maggiore, ar: كنيسة سانتا ماريا ماجوري }
    localName: Basilica di Santa Maria Maggiore
    lat: 41.89761
    lng: 12.49846
    address: Piazza di Santa Maria Maggiore
    hours: 'Mo-Su 07:00-19:00'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 45
    amenities: [stepFree, restroom]
    website: https://www.basilicasantamariamaggiore.va
    phone: '+39 06 698 86800'
    prominence: 760
    description:
      en: A papal basilica with fifth-century mosaics, a gilded ceiling and the tallest bell tower in Rome.
      ar: كنيسة بابوية فيها فسيفساء من القرن الخامس وسقف مذهّب، ولها أعلى برج أجراس في روما.
    storySource:
      en: |-
        Legend says that snow fell on this hill one August night, marking out the plan of a church. Every fifth of August, white petals drift from the ceiling to remember it.

        Behind the eighteenth-century front is a hall that has stood since the 430s. Look above the columns, where small mosaics have told the stories of Abraham and Moses for nearly sixteen centuries.
      ar: |-
        تقول الأسطورة إن الثلج تساقط على هذا التل في ليلة من ليالي أغسطس، فرسم حدود كنيسة. وفي الخامس من أغسطس من كل عام تُنثر بتلات بيضاء من السقف إحياءً للذكرى.

        خلف واجهة القرن الثامن عشر قاعة قائمة منذ القرن الخامس. انظر فوق الأعمدة، حيث تروي لوحات الفسيفساء قصص إبراهيم وموسى منذ نحو ستة عشر قرنًا.

  - id: osm-w23590989
    wikidata: Q5786
    category: landmark
    type: monument
    name: { en: Arch of Constantine, ar: قوس قسطنطين }
    localName: Arco di Costantino
    lat: 41.88976
    lng: 12.49067
    address: Via di San Gregorio
    hours: '24/7'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 15
    bestTime: { en: Late afternoon, ar: قبيل الغروب }
    prominence: 780
    description:
      en: Rome’s largest surviving triumphal arch, dedicated in 315 and dressed in sculpture taken from older monuments.
      ar: أكبر أقواس النصر الباقية في روما، دُشّن عام 315 وزُيّن بمنحوتات أُخذت من صروح أقدم.
    storySource:
      en: |-
        The Senate raised this arch in 315, three years after Constantine defeated his rival Maxentius at the Milvian Bridge. It spans the road that victorious generals took into the city.

        Many of its carvings are older than the arch. They were lifted from monuments to Trajan, Hadrian and Marcus Aurelius, and the emperors’ faces were recut to suit the new ruler.
      ar: |-
        أقام مجلس الشيوخ هذا القوس عام 315، بعد ثلاث سنوات من انتصار قسطنطين على خصمه ماكسنتيوس عند جسر ميلفيو. وهو يعلو الطريق الذي كانت تسلكه مواكب النصر.

        كثير من منحوتاته أقدم منه. فقد انتُزعت من صروح تراجان وهادريان وماركوس أوريليوس، ثم أعيد نحت وجوه الأباطرة لتناسب الحاكم الجديد.

  - id: osm-w23913953
    wikidata: Q723887
    category: landmark
    type: monument
    name: { en: Arch of Titus, ar: قوس تيتوس }
    localName: Arco di Tito
    lat: 41.89067
    lng: 12.48858
    address: Via Sacra
    fee: { en: With the Colosseum ticket, ar: ضمن تذكرة الكولوسيوم }
    visitMinutes: 15
    amenities: [stepFree]
    prominence: 620
    description:
      en: A single marble arch at the top of the Sacred Way, and a model for the Arc de Triomphe in Paris.
      ar: قوس رخامي في أعلى الطريق المقدس، استُلهم منه قوس النصر في باريس.
    storySource:
      en: |-
        Domitian built this arch for his brother Titus, who died in the year 81. Inside it, carved soldiers carry off the seven-branched lampstand from the Temple in Jerusalem.

        In the Middle Ages the arch became part of a fortress. When it was freed in the 1820s, the missing parts were rebuilt in plainer stone, so that you can still tell old from new.
      ar: |-
        بنى دوميتيان هذا القوس تخليدًا لأخيه تيتوس الذي توفي عام 81. وفي داخله نقش لجنود يحملون الشمعدان السباعي الذي غنموه من الهيكل في القدس.

        صار القوس في العصور الوسطى جزءًا من حصن. وحين رُمّم في القرن التاسع عشر أُكملت أجزاؤه الناقصة بحجر أبسط، حتى يميّز الناظر القديم من الجديد.

  - id: osm-w201882369
    wikidata: Q542070
    category: landmark
    type: place_of_worship
    name: { en: Saint Peter in Chains, ar: كنيسة القديس بطرس في السلاسل }
    localName: Basilica di San Pietro in Vincoli
    lat: 41.89386
    lng: 12.49316
    address: Piazza di San Pietro in Vincoli 4/a
    hours: '08:00-12:30,15:00-18:00; Mar Su[-1]-Oct Su[-1] -1 day 08:00-12:30,15:00-19:00'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 30
    prominence: 600
    description:
      en: A quiet fifth-century church that holds Michelangelo’s Moses.
      ar: كنيسة هادئة من القرن الخامس، تضم تمثال موسى لمايكل أنجلو.
    storySource:
      en: |-
        Beneath the altar hang the chains said to have bound Saint Peter in Jerusalem and in Rome. When the two were brought together, legend says, they fused into one.

        To the right sits Michelangelo’s Moses, fingers tangled in his beard. He was meant to be one of some forty statues on a pope’s tomb, a project that tormented the sculptor for forty years.
      ar: |-
        تحت المذبح سلسلتان يقال إن القديس بطرس قُيّد بهما في القدس وفي روما. وتروي الأسطورة أنهما التحمتا حين وُضعت إحداهما بجوار الأخرى.

        وإلى اليمين تمثال موسى لمايكل أنجلو، وأصابعه تتخلل لحيته. كان يُراد له أن يكون واحدًا من نحو أربعين تمثالًا على ضريح أحد البابوات، في مشروع أرهق النحات أربعين عامًا.

  - id: osm-n13119048948
    wikidata: Q622438
    category: landmark
    type: archaeological_site
    name: { en: Domus Aurea, ar: البيت الذهبي }
    localName: Domus Aurea
    lat: 41.89126
    lng: 12.49511
    fee: { en: Ticket required, ar: الدخول بتذكرة }
    visitMinutes: 75
    website: https://colosseo.it/area/domus-aurea/
    prominence: 580
    description:
      en: The buried, painted halls of Nero’s Golden House, beneath the park on the Oppian Hill.
      ar: قاعات قصر نيرون المزينة بالرسوم، مدفونة تحت حديقة تل أوبيو.
    storySource:
      en: |-
        After the great fire of the year 64, Nero built a palace of gold leaf, ivory and gardens across these hills. At last, he said, he could begin to live like a human being.

        His successors buried it. Fourteen centuries later, painters were lowered into its rooms on ropes to copy the frescoes by torchlight. They called the rooms grottoes, and so we have the word grotesque.
      ar: |-
        بعد الحريق الكبير عام 64 بنى نيرون على هذه التلال قصرًا من الذهب والعاج والحدائق، وقال إنه يستطيع أخيرًا أن يعيش كما يعيش البشر.

        لكن خلفاءه ردموه. وبعد أربعة عشر قرنًا تدلّى الرسامون بالحبال إلى غرفه، وقد حسبوها كهوفًا، لينقلوا رسومها على ضوء المشاعل.
    tips:
      - en: Book ahead and bring a jacket. The rooms are cold even in summer.
        ar: احجز مسبقًا وأحضر سترة، فالقاعات باردة حتى في الصيف.

  - id: osm-w44448525
    wikidata: Q733890
    category: landmark
    type: place_of_worship
    name: { en: Santa Prassede, ar: كنيسة سانتا براسيدي }
    localName: Basilica di Santa Prassede
    lat: 41.89624
    lng: 12.49869
    hours: 'Mo-Sa 10:00-12:00,16:00-18:00; Su 10:00-11:00,16:00-18:00'
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 25
    phone: '+39 06 4882456'
    prominence: 500
    description:
      en: A side-street church that glitters with ninth-century mosaics.
      ar: كنيسة في شارع جانبي تتلألأ بفسيفساء من القرن التاسع.
    storySource:
      en: |-
        A plain side door hides some of the finest mosaics in Rome. Pope Paschal ordered them around the year 820. Find him in the apse, wearing the square halo of a man still alive.

        For his mother Theodora he built the tiny chapel of Saint Zeno and lined it with gold. It became known as the Garden of Paradise.
      ar: |-
        يخفي باب جانبي بسيط بعضًا من أجمل فسيفساء روما، أمر بصنعها البابا باسكال نحو عام 820. ابحث عنه في صدر الكنيسة، وحول رأسه هالة مربعة تدل على أنه كان حيًا.

        وبنى لأمه ثيودورا مصلى القديس زينو الصغير وكساه بالذهب، حتى عُرف باسم «حديقة الفردوس».

  - id: guide-rome-villa-borghese
    category: experience
    type: park
    name: { en: Villa Borghese Gardens, ar: حدائق فيلا بورغيزي }
    localName: Villa Borghese
    lat: 41.9139
    lng: 12.4852
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 120
    bestTime: { en: Afternoon, ar: بعد الظهر }
    amenities: [parking, restroom, stepFree]
    prominence: 720
    description:
      en: Eighty hectares of umbrella pines, fountains and museums, with rowing boats on a small lake.
      ar: ثمانون هكتارًا من أشجار الصنوبر والنوافير والمتاحف، وفيها بحيرة صغيرة لقوارب التجديف.
    storySource:
      en: |-
        In the early 1600s Cardinal Scipione Borghese turned a vineyard into a pleasure garden. He loved art so fiercely that he once had a Raphael removed from a church by night.

        The grounds became a public park in 1903. Today Romans come to cycle under the pines and row past the little temple on the lake.
      ar: |-
        في مطلع القرن السابع عشر حوّل الكاردينال شيبيوني بورغيزي كرمًا إلى حديقة غنّاء. وبلغ من ولعه بالفن أنه أمر بأخذ لوحة لرافاييل من إحدى الكنائس ليلًا.

        صارت الحدائق متنزهًا عامًا سنة 1903. واليوم يقصدها أهل روما لركوب الدراجات تحت الصنوبر، والتجديف حول المعبد الصغير في البحيرة.
    tips:
      - en: The Borghese Gallery needs its own timed ticket and often sells out.
        ar: لمتحف بورغيزي تذكرة مستقلة بموعد محدد، وكثيرًا ما تنفد تذاكره.

  - id: guide-rome-orange-garden
    category: experience
    type: viewpoint
    name: { en: Orange Garden, ar: حديقة البرتقال }
    localName: Giardino degli Aranci
    lat: 41.885
    lng: 12.4804
    address: Piazza Pietro d'Illiria
    fee: { en: Free, ar: مجانًا }
    visitMinutes: 30
    bestTime: { en: Sunset, ar: عند الغروب }
    prominence: 480
    description:
      en: A walled garden of bitter orange trees on the Aventine Hill, with a terrace facing the dome of St Peter’s.
      ar: حديقة مسوّرة من أشجار النارنج على تل أفنتين، لها شرفة تطل على قبة القديس بطرس.

  - id: osm-w141405216
    wikidata: Q3981904
    category: experience
    type: theatre
    name: { en: Ambra Jovinelli Theatre, ar: مسرح أمبرا يوفينيلي }
    localName: Teatro Ambra Jovinelli
    lat: 41.89554
    lng: 12.50827
    address: Via Guglielmo Pepe 43
    website: https://www.ambrajovinelli.org/
    phone: '+39 06 83082884'
    prominence: 320
    description:
      en: An Art Nouveau playhouse of 1909, long the home of Roman comedy and variety shows.
      ar: مسرح على طراز الفن الجديد افتُتح عام 1909، واشتهر بالكوميديا وعروض المنوعات.

  - id: guide-rome-campo-de-fiori
    category: market
    type: marketplace
    name: { en: Campo de’ Fiori Market, ar: سوق كامبو دي فيوري }
    localName: Campo de' Fiori
    lat: 41.8956
    lng: 12.4722
    address: Piazza Campo de' Fiori
    hours: 'Mo-Sa 07:00-14:00'
    visitMinutes: 40
    bestTime: { en: Morning, ar: الصباح }
    prominence: 640
    description:
      en: An open-air market of flowers, fruit and vegetables that has filled this square since 1869.
      ar: سوق مفتوحة للزهور والفاكهة والخضار، تملأ هذه الساحة منذ عام 1869.
    storySource:
      en: |-
        The name means field of flowers, for this was a meadow until the fifteenth century. The market moved here from Piazza Navona in 1869.

        Above the awnings stands a hooded figure. He is the philosopher Giordano Bruno, who taught that the stars are other suns, and was burned here for heresy in 1600.
      ar: |-
        معنى الاسم «حقل الزهور»، فقد ظل المكان مرجًا حتى القرن الخامس عشر. وانتقلت إليه السوق من ساحة نافونا عام 1869.

        فوق المظلات يقف تمثال رجل بقلنسوة. إنه الفيلسوف جوردانو برونو، الذي قال إن النجوم شموس أخرى، وأُحرق هنا بتهمة الهرطقة عام 1600.

  - id: osm-w97833535
    category: market
    type: marketplace
    name: { en: Esquilino Market, ar: سوق إسكويلينو }
    localName: Nuovo Mercato Esquilino
    lat: 41.89575
    lng: 12.5062
    visitMinutes: 40
    bestTime: { en: Morning, ar: الصباح }
    prominence: 380
    description:
      en: Rome’s most international covered market, with spices, fish, halal butchers and produce from four continents.
      ar: أكثر أسواق روما المسقوفة تنوعًا، فيها التوابل والأسماك واللحوم الحلال وخضار من أربع قارات.

  - id: osm-n7082306423
    category: restaurant
    type: restaurant
    name: { en: Trattoria Luzzi, ar: مطعم لوتسي }
    localName: Trattoria Pizzeria Luzzi
    lat: 41.88929
    lng: 12.49662
    address: Via di San Giovanni in Laterano 88
    hours: 'Th-Tu 12:00-24:00'
    cuisines: [italian, pizza]
    phone: '+39 06 7096332'
    prominence: 300
    description:
      en: A noisy, inexpensive trattoria serving pasta and thin Roman pizza a few streets from the Colosseum.
      ar: مطعم شعبي معتدل الأسعار يقدم المعكرونة والبيتزا الرومانية الرقيقة على مقربة من الكولوسيوم.

  - id: osm-n2161146588
    category: restaurant
    type: restaurant
    name: { en: Vecchia Roma, ar: مطعم فيكيا روما }
    lat: 41.89371
    lng: 12.50242
    address: Via Ferruccio 12/a
    hours: 'Mo-Sa 12:00-15:00,19:00-23:00'
    cuisines: [italian]
    website: https://www.trattoriavecchiaroma.it/
    phone: '+39 06 4467143'
    prominence: 310
    description:
      en: A busy trattoria known for amatriciana tossed in a wheel of pecorino.
      ar: مطعم تقليدي مزدحم يشتهر بمعكرونة أماتريتشانا التي تُقلَّب في قالب من جبن البيكورينو.

  - id: osm-n2309515082
    category: restaurant
    type: fast_food
    name: { en: Shawarma Station, ar: شاورما ستيشن }
    lat: 41.8961
    lng: 12.49945
    address: Via Merulana 271
    hours: 'Mo-Su 10:30-23:30'
    cuisines: [lebanese, kebab]
    diets: [vegetarian, vegan]
    phone: '+39 06 488 1216'
    prominence: 250
    description:
      en: A Lebanese counter near Santa Maria Maggiore, with shawarma and plenty of meat-free dishes.
      ar: مطعم لبناني سريع قرب سانتا ماريا ماجوري، يقدم الشاورما وأطباقًا نباتية متنوعة.

  - id: guide-rome-il-margutta
    category: restaurant
    type: restaurant
    name: { en: Il Margutta, ar: مطعم إل مارغوتا }
    lat: 41.9097
    lng: 12.4781
    address: Via Margutta 118
    cuisines: [italian]
    diets: [vegetarian, vegan]
    prominence: 290
    description:
      en: A long-established vegetarian restaurant hung with art, on the painters’ street near Piazza del Popolo.
      ar: مطعم نباتي عريق تزين اللوحات جدرانه، في شارع الرسامين قرب ساحة الشعب.

  - id: guide-rome-sant-eustachio
    category: cafe
    type: cafe
    name: { en: Sant’Eustachio Il Caffè, ar: مقهى سانت أوستاكيو }
    lat: 41.8982
    lng: 12.4754
    address: Piazza di Sant'Eustachio 82
    cuisines: [coffee_shop]
    prominence: 350
    description:
      en: A 1938 coffee bar behind the Pantheon, whose frothy espresso comes sweetened unless you ask otherwise.
      ar: مقهى من عام 1938 خلف البانثيون، يقدم قهوة الإسبريسو برغوة كثيفة ومحلّاة ما لم تطلب غير ذلك.

  - id: osm-n256592934
    category: cafe
    type: ice_cream
    name: { en: Gelateria Fassi, ar: مثلجات فاسي }
    localName: Palazzo del Freddo Giovanni Fassi
    lat: 41.89359
    lng: 12.50813
    address: Via Principe Eugenio 65
    hours: 'Mo-Th 12:00-22:00; Fr-Sa 12:00-24:00; Su 10:00-22:00'
    amenities: [restroom, stepFree]
    cuisines: [ice_cream]
    diets: [vegan]
    phone: '+39 06 4464740'
    prominence: 340
    description:
      en: A vast, old-fashioned gelato hall run by a family that has been in the trade since 1880.
      ar: صالة مثلجات فسيحة عتيقة الطراز، تديرها عائلة تتوارث المهنة منذ عام 1880.

  - id: osm-n4736658721
    category: cafe
    type: cafe
    name: { en: Gatsby Café, ar: مقهى غاتسبي }
    localName: Gatsby Cafè
    lat: 41.89381
    lng: 12.50388
    address: Piazza Vittorio Emanuele II 106
    hours: 'Mo-Th,Su 08:00-01:00; Fr,Sa 08:00-02:00'
    cuisines: [coffee_shop, cake]
    prominence: 260
    description:
      en: Coffee and cake in a former hat shop under the arcades of Piazza Vittorio.
      ar: قهوة وحلويات في متجر قبعات سابق تحت أروقة ساحة فيتوريو.

walks:
  - id: rome-ancient-heart
    title: { en: Emperors and gladiators, ar: أباطرة ومصارعون }
    description:
      en: Follow the Sacred Way down to the Colosseum, then climb over Nero’s buried palace to meet Michelangelo’s Moses.
      ar: انزل مع الطريق المقدس إلى الكولوسيوم، ثم اصعد فوق قصر نيرون المدفون حتى تبلغ تمثال موسى لمايكل أنجلو.
    stops: [osm-w23913953, osm-w23590989, osm-r1834818, osm-n13119048948, osm-w201882369]

  - id: rome-fountains-and-squares
    title: { en: Fountains and squares, ar: نوافير وساحات }
    description:
      en: Cross the old centre by its lanes, from the morning market to the Spanish Steps, by way of the Pantheon and the Trevi Fountain.
      ar: اعبر أزقة المدينة القديمة من سوق الصباح إلى السلالم الإسبانية، مرورًا بالبانثيون ونافورة تريفي.
    stops:
      - guide-rome-campo-de-fiori
      - guide-rome-piazza-navona
      - guide-rome-pantheon
      - guide-rome-trevi-fountain
      - guide-rome-spanish-steps
