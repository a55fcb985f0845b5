import { useState } from 'react';

export interface Prompt<Question, Answer> {
  question: Question;
  answer(answer: Answer): void;
}

/** Lets an async action wait for the user. Render a sheet while `prompt` is set. */
export function usePrompt<Question, Answer>() {
  const [prompt, setPrompt] = useState<Prompt<Question, Answer> | null>(null);

  function askUser(question: Question): Promise<Answer> {
    return new Promise<Answer>((answer) => setPrompt({ question, answer })).finally(() => setPrompt(null));
  }

  return { prompt, askUser };
}
