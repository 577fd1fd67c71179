// A headless start loads no route files, so whatever must work with no screen is set up here.
import '@/lib/alerts/backgroundSync';
import '@/lib/storage/otherTabs';
import '@/lib/trip/task';
import 'expo-router/entry';

import { onAlert } from '@/lib/alerts/alerts';
import { showAlert } from '@/lib/alerts/showAlert';
import { startWatchMirror } from '@/lib/watch/watch';

onAlert(showAlert);
startWatchMirror();
