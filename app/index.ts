import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { loadFirstData } from '@/firstView/handover';

loadFirstData();
registerRootComponent(App);
