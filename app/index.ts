import 'react-native-get-random-values';
import { edition } from './src/config/edition';
import { startApp } from './src/startApp';

startApp(edition);
