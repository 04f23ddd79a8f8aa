declare module '*.css';
declare module 'moment/locale/ru';

// Exported by the library, but missing from its types.
declare module 'react-native-root-toast' {
  export { default as Manager } from 'react-native-root-siblings';
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
