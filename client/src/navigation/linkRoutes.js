import { AccountScreen } from '../screens/AccountScreen.js';
import { AddClientScreen } from '../screens/AddClientScreen.js';
import { ClientScreen } from '../screens/ClientScreen.js';
import { ClientsScreen } from '../screens/ClientsScreen.js';
import { LinksScreen } from '../screens/LinksScreen.js';

export const DIETER_LINK_ROUTES = { Links: () => LinksScreen, Account: () => AccountScreen };

export const PRO_ROUTES = {
  Clients: () => ClientsScreen,
  Client: () => ClientScreen,
  AddClient: () => AddClientScreen,
  Account: () => AccountScreen,
};
