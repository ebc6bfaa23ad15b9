export { RotaScreen as default } from '@/components/rota/RotaScreen';
