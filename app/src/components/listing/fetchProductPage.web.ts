import { chunks } from '@/navigation/chunks.web';

export const fetchProductPage = () => void chunks.product.load({ awaited: false });
