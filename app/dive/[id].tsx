export { DiveDetailScreen as default } from '@/screens/dives/DiveDetailScreen';
