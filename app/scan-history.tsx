export { ScanHistoryScreen as default } from '@/components/scan/ScanHistoryScreen';
