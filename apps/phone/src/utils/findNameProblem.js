export { validateName as findNameProblem } from '@tinless/core';
