declare module '*.css';
declare module 'moment/locale/ru';
