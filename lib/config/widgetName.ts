/** Joins the widget declared in `app.config.ts` to the code that draws it. */
export const WIDGET_NAME = "GoalProgress";
