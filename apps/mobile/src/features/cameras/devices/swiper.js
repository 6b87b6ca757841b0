// The package ships its TSX source, which fails a strict type check, so swiper.d.ts types it instead.
export { SwiperFlatList } from 'react-native-swiper-flatlist';
