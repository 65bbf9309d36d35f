// Gives the app its compiled styles, as Metro would. A worker compiles them once.
import 'react-native-css-interop/dist/runtime/components';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import compileStyles from './compile-styles';

const file = path.join(process.env.TEST_FOLDER, `styles-${Platform.OS}-${process.pid}.json`);
if (!fs.existsSync(file)) fs.writeFileSync(file, compileStyles(Platform.OS));
StyleSheet.registerCompiled(JSON.parse(fs.readFileSync(file, 'utf8')));
