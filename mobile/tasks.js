// The system may start the app with no screen, only to run one of these.
import './app/driver/tasks';
import './app/notifications/tasks';
