/** Lets a Node script require the app's ES modules. */

const path = require('path');
const registerBabel = require('@babel/register');

registerBabel({ cwd: path.resolve(__dirname, '..') });
