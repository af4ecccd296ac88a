import { followUpUnfinished, forgetForms } from './leads.js';
import { bookingRoutes } from './routes/booking.js';
import { formRoutes } from './routes/form.js';
import { signedInRoutes } from './routes/signed-in.js';

export const enrollmentModule = {
  name: 'enrollment',
  routes: [...formRoutes, ...bookingRoutes, ...signedInRoutes],
  listeners: { 'customer.erased': forgetForms },
  sweeps: [followUpUnfinished],
};
