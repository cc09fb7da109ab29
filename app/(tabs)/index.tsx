export { DivesScreen as default } from '@/screens/dives/DivesScreen';
