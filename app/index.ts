import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { homeQuery } from '@/services/home';
import { queryClient } from '@/services/queryClient';

// Ahead of the first drawing, which on a slow phone takes as long as the answer.
void queryClient.prefetchQuery(homeQuery);

registerRootComponent(App);
