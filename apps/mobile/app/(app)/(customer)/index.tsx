export { MyId as default } from '@/components/balances/MyId';
