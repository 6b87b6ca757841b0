export { DriverScreen as default } from '@/features/fleet';
