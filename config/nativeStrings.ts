/**
 * What the system shows outside the app. Rawi never asks for motion data, but expo-location links
 * CoreMotion, and the App Store refuses an upload that lacks its purpose string.
 */
export const NATIVE_STRINGS = {
  en: {
    android: { app_name: 'Rawi' },
    ios: {
      CFBundleDisplayName: 'Rawi',
      NSCameraUsageDescription:
        'Rawi uses the camera to read the plaques, posters and tickets that you scan.',
      NSPhotoLibraryUsageDescription: 'Rawi reads only the photo that you pick to scan.',
      NSLocationWhenInUseUsageDescription:
        "Rawi uses your location to show what's near you, give directions and play a story when you reach a stop.",
      NSMotionUsageDescription:
        'Motion data can help your phone keep its position accurate during a walk.',
    },
  },
  ar: {
    android: { app_name: 'راوي' },
    ios: {
      CFBundleDisplayName: 'راوي',
      NSCameraUsageDescription:
        'يستخدم راوي الكاميرا لقراءة اللوحات والملصقات والتذاكر التي تصوّرها.',
      NSPhotoLibraryUsageDescription: 'يقرأ راوي الصورة التي تختارها فقط.',
      NSLocationWhenInUseUsageDescription:
        'يستخدم راوي موقعك ليعرض ما حولك، ويدلّك على الطريق، ويشغّل الحكاية عند وصولك إلى المحطة.',
      NSMotionUsageDescription: 'قد تساعد بيانات الحركة هاتفك على تحديد موقعه بدقة أثناء الجولة.',
    },
  },
};
