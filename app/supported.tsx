export { SupportedScreen as default } from '@/screens/settings/SupportedScreen';
