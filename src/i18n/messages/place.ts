import { defineMessages } from '../messageTypes';

export const placeMessages = defineMessages({
  en: {
    directions: 'Directions',
    ask: 'Ask about this place',
    admission: 'Admission',
    price: 'Price',
    typicalVisit: 'Typical visit',
    bestTime: 'Best time',
    tips: 'Local tips',
    details: 'Details',
    address: 'Address',
    website: 'Website',
    phone: 'Phone',
    nearbyAmenity: '%{amenity} nearby',
  },
  ar: {
    directions: 'الاتجاهات',
    ask: 'اسأل عن هذا المكان',
    admission: 'رسم الدخول',
    price: 'السعر',
    typicalVisit: 'مدة الزيارة',
    bestTime: 'أفضل وقت',
    tips: 'نصائح محلية',
    details: 'التفاصيل',
    address: 'العنوان',
    website: 'الموقع الإلكتروني',
    phone: 'الهاتف',
    nearbyAmenity: '%{amenity} بالجوار',
  },
});
