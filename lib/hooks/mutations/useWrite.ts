import { useMutation } from "@tanstack/react-query";
import { explain } from "@/models/errors";

/** A write with its failure put into words. Screens refresh through the journal's after-commit event, not from here. */
export function useWrite<Input, Result>(write: (input: Input) => Promise<Result>, failed: string) {
  const mutation = useMutation({ mutationFn: (input: Input) => write(input) });
  return { ...mutation, problem: mutation.error ? `${failed} ${explain(mutation.error)}` : undefined };
}
