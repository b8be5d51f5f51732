import { registerRootComponent } from 'expo';
import './app/beforeLoading';
import { App } from './app/App';
import './stores/backgroundCheck';

registerRootComponent(App);
