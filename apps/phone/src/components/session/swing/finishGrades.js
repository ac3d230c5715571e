/** The grade whose colour marks each kind of finish. */
export const GRADE_BY_FINISH = { short: 'yellow', inside: 'green', long: 'red' };
