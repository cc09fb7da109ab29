export { DeviceScreen as default } from '@/screens/devices/DeviceScreen';
