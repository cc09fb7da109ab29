export { ScanScreen as default } from '@/screens/devices/ScanScreen';
