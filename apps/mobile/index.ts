import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './stores/backgroundCheck';

registerRootComponent(App);
