import {AdminScreen} from './AdminScreen';
import {NoteEditorScreen} from './notes/NoteEditorScreen';
import {NotesScreen} from './notes/NotesScreen';
import {OrderBoardScreen} from './orders/OrderBoardScreen';
import {StaffOrderScreen} from './orders/StaffOrderScreen';
import {ProductEditorScreen} from './products/ProductEditorScreen';
import {ProductsScreen} from './products/ProductsScreen';
import {ConsultationsScreen} from './queues/ConsultationsScreen';
import {ReviewsScreen} from './queues/ReviewsScreen';
import {SubscriptionsScreen} from './queues/SubscriptionsScreen';
import {ResetCodeScreen} from './ResetCodeScreen';
import {SettingsScreen} from './SettingsScreen';

export const ADMIN_ROUTES = [
  ['Admin', 'admin', () => AdminScreen],
  ['AdminOrders', 'admin/orders', () => OrderBoardScreen],
  ['AdminOrder', 'admin/orders/:id', () => StaffOrderScreen],
  ['AdminProducts', 'admin/products', () => ProductsScreen],
  ['AdminProduct', 'admin/product/:id?', () => ProductEditorScreen],
  ['AdminNotes', 'admin/notes', () => NotesScreen],
  ['AdminNote', 'admin/note/:id?', () => NoteEditorScreen],
  ['AdminConsultations', 'admin/consultations', () => ConsultationsScreen],
  ['AdminReviews', 'admin/reviews', () => ReviewsScreen],
  ['AdminSubscriptions', 'admin/subscriptions', () => SubscriptionsScreen],
  ['AdminResetCode', 'admin/reset-code', () => ResetCodeScreen],
  ['AdminSettings', 'admin/settings', () => SettingsScreen],
].map(([name, path, screen]) => ({
  name,
  path,
  screen,
  titleKey: `admin.screen.${name}`,
}));
