import {AccountScreen} from '../screens/Account/AccountScreen';
import {AddressEditorScreen} from '../screens/Addresses/AddressEditorScreen';
import {AddressesScreen} from '../screens/Addresses/AddressesScreen';
import {ADMIN_ROUTES} from '../screens/Admin/routes';
import {CartScreen} from '../screens/Cart/CartScreen';
import {CatalogueScreen} from '../screens/Catalogue/CatalogueScreen';
import {ChangePasswordScreen} from '../screens/ChangePassword/ChangePasswordScreen';
import {CheckoutScreen} from '../screens/Checkout/CheckoutScreen';
import {ConsultationScreen} from '../screens/Consultation/ConsultationScreen';
import {CreateScentScreen} from '../screens/CreateScent/CreateScentScreen';
import {DeleteAccountScreen} from '../screens/DeleteAccount/DeleteAccountScreen';
import {DiscoveryBoxScreen} from '../screens/DiscoveryBox/DiscoveryBoxScreen';
import {FavouritesScreen} from '../screens/Favourites/FavouritesScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {MixScreen} from '../screens/Mix/MixScreen';
import {NotFoundScreen} from '../screens/NotFound/NotFoundScreen';
import {NotificationSettingsScreen} from '../screens/NotificationSettings/NotificationSettingsScreen';
import {OrderConfirmationScreen} from '../screens/OrderConfirmation/OrderConfirmationScreen';
import {OrderDetailScreen} from '../screens/OrderDetail/OrderDetailScreen';
import {OrdersScreen} from '../screens/Orders/OrdersScreen';
import {ProductScreen} from '../screens/Product/ProductScreen';
import {ResetPasswordScreen} from '../screens/ResetPassword/ResetPasswordScreen';
import {RewardsScreen} from '../screens/Rewards/RewardsScreen';
import {SubscriptionScreen} from '../screens/Subscription/SubscriptionScreen';
import {WriteReviewScreen} from '../screens/WriteReview/WriteReviewScreen';

// `screen` is a function so that Metro loads a screen's code only when it first opens.
export const TABS = [
  {name: 'Home', path: '', icon: 'home', screen: () => HomeScreen},
  {
    name: 'Catalogue',
    path: 'catalogue',
    icon: 'view-grid',
    screen: () => CatalogueScreen,
  },
  {name: 'Create', icon: 'triangle', opens: 'CreateScent'},
  {
    name: 'Favourites',
    path: 'favourites',
    icon: 'heart',
    screen: () => FavouritesScreen,
  },
  {
    name: 'Account',
    path: 'account',
    icon: 'account',
    screen: () => AccountScreen,
  },
];

/** Screens pushed over the tabs. `access` names the least role that may see one. */
export const ROUTES = [
  {
    name: 'Product',
    path: 'product/:id',
    screen: () => ProductScreen,
    headerTitle: '',
  },
  {
    name: 'WriteReview',
    path: 'product/:id/review',
    access: 'customer',
    screen: () => WriteReviewScreen,
  },
  {name: 'CreateScent', path: 'create', screen: () => CreateScentScreen},
  {name: 'Mix', path: 'mix', screen: () => MixScreen},
  {
    name: 'DiscoveryBox',
    path: 'discovery-box',
    screen: () => DiscoveryBoxScreen,
  },
  {name: 'Cart', path: 'cart', screen: () => CartScreen, hideCart: true},
  {
    name: 'Checkout',
    path: 'checkout',
    access: 'customer',
    screen: () => CheckoutScreen,
    hideCart: true,
  },
  {
    name: 'OrderConfirmation',
    path: 'orders/:id/placed',
    access: 'customer',
    screen: () => OrderConfirmationScreen,
  },
  {
    name: 'Orders',
    path: 'orders',
    access: 'customer',
    screen: () => OrdersScreen,
  },
  {
    name: 'OrderDetail',
    path: 'orders/:id',
    access: 'customer',
    screen: () => OrderDetailScreen,
  },
  {
    name: 'Rewards',
    path: 'rewards',
    access: 'customer',
    screen: () => RewardsScreen,
  },
  {
    name: 'Subscription',
    path: 'subscription',
    access: 'customer',
    screen: () => SubscriptionScreen,
  },
  {
    name: 'Consultation',
    path: 'consultation',
    access: 'customer',
    screen: () => ConsultationScreen,
  },
  {
    name: 'Addresses',
    path: 'account/addresses',
    access: 'customer',
    screen: () => AddressesScreen,
  },
  {
    name: 'AddressEditor',
    path: 'account/address',
    access: 'customer',
    screen: () => AddressEditorScreen,
  },
  {
    name: 'NotificationSettings',
    path: 'account/notifications',
    access: 'customer',
    screen: () => NotificationSettingsScreen,
  },
  {
    name: 'ChangePassword',
    path: 'account/password',
    access: 'customer',
    screen: () => ChangePasswordScreen,
  },
  {
    name: 'ResetPassword',
    path: 'account/reset-password',
    screen: () => ResetPasswordScreen,
  },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    access: 'customer',
    screen: () => DeleteAccountScreen,
  },
  {name: 'NotFound', path: '*', screen: () => NotFoundScreen},
  ...ADMIN_ROUTES.map(route => ({...route, access: 'staff', hideCart: true})),
];
