interface PromptOption<Value> {
  value: Value;
  label: string;
  danger?: boolean;
}

interface Question<Value> {
  title: string;
  message?: string;
  options: readonly PromptOption<Value>[];
  cancelLabel?: string;
}

export interface Prompt extends Question<unknown> {
  id: number;
  /** Takes the index of the chosen option, or null for cancel. */
  answer: (index: number | null) => void;
}

let waiting: Prompt[] = [];
let hosts: string[] = [];
let nextId = 0;
const listeners = new Set<() => void>();

const notify = () => listeners.forEach((listener) => listener());

function setWaiting(prompts: Prompt[]) {
  waiting = prompts;
  notify();
}

export function registerPromptHost(id: string) {
  hosts = [...hosts, id];
  notify();
  return () => {
    hosts = hosts.filter((host) => host !== id);
    notify();
  };
}

/** Only the frontmost host shows the question. */
export const promptFor = (host: string) => (host === hosts.at(-1) ? currentPrompt() : undefined);

export const currentPrompt = (): Prompt | undefined => waiting[0];

export function subscribeToPrompts(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Asks in the app's own dialog, since `Alert.alert` does nothing in a browser. Null means cancelled. */
export function choose<Value>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const id = nextId++;
    const answer = (index: number | null) => {
      setWaiting(waiting.filter((prompt) => prompt.id !== id));
      resolve(index === null ? null : (question.options[index]?.value ?? null));
    };
    setWaiting([...waiting, { ...question, id, answer }]);
  });
}

type Confirmation = Omit<Question<true>, 'options'> & Omit<PromptOption<true>, 'value'>;

export const confirm = async ({ label, danger, ...question }: Confirmation) =>
  (await choose({ ...question, options: [{ value: true, label, danger }] })) === true;
