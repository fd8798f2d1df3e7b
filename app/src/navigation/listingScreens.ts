export { ListingScreen as Listing } from '@/screens/listing/ListingScreen';
