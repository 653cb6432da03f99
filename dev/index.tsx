import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { DevApp } from './dev-app';
import '@/global.css';

// The bottom sheet calls `currentlyFocusedInput`, which react-native-web has only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedInput ?? TextInput.State.currentlyFocusedField });

registerRootComponent(DevApp);
