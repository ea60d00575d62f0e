import { Image } from 'react-native';

export const Logo = ({ size }) => (
  <Image source={require('../assets/mark.png')} style={{ width: size, height: size }} aria-hidden />
);
