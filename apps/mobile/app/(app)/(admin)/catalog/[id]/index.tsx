import { onDemand } from '@/components/layout';

export default onDemand(async () => (await import('@/features/catalog')).ProductScreen);
