import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Without the worklets Babel plugin, animated styles never update. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'morral:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}
