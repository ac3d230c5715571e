import { findProjectProblems } from './projectProblems.js';
import { PROJECT_DIRECTORY, readXcodeProject } from './xcodeProject.js';

const problems = findProjectProblems(readXcodeProject());
console.log(`${PROJECT_DIRECTORY}: ${problems.length} problems`);
problems.forEach((problem) => console.error(`  ${problem}`));
if (problems.length > 0) process.exitCode = 1;
