import { deviceNotifications } from '../../services/device/notifications';
import { openNotification } from '../../stores/notifications';

deviceNotifications.onOpenInBackground(openNotification);
