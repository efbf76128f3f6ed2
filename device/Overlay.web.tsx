export {Modal as Overlay} from 'react-native';
