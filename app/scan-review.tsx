export { ScanReviewScreen as default } from '@/components/scan/ScanReviewScreen';
