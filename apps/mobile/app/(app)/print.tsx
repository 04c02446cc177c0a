export { PrintCard as default } from '@/components/card/PrintCard';
