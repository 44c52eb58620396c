/** Load this with `import()`: it is what makes the late screens one script. */
export const routes = require.context('../../../../app/(app)', true, /\.tsx$/)
