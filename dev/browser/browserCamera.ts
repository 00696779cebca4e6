export { expoCamera as browserCamera } from '@/services/camera';
export { expoPhotoLibrary as browserPhotoLibrary } from '@/services/photoLibrary';
