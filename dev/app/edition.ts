import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { Edition } from '../../app/src/context/runtime';
import { DeveloperScreen } from './DeveloperScreen';
import { localBilling } from './localBilling';

export const edition: Edition = {
  billing: localBilling,
  extraPage: { title: 'Developer', icon: FlaskConical, Screen: DeveloperScreen },
};
