import type { MailGateway } from '../../gateways/mailGateway';
import type { Settings } from '../../settings';
import type { ServiceContext } from '../context';

export interface SignInContext extends ServiceContext {
  settings: Settings;
  mail: MailGateway;
}
