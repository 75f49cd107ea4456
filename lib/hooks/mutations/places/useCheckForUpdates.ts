import { useMutation } from "@tanstack/react-query";
import { checkForUpdates } from "@/catalogue/updates";

export const useCheckForUpdates = () => useMutation({ mutationFn: (url: string) => checkForUpdates(url) });
