export { GoHome as default } from '@/screens/shell/GoHome';
