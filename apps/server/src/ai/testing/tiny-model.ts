import { ggufOf, type Tensor } from './gguf';

export const TINY_THINKING = 'Mornings look best.';
export const TINY_ANSWER = 'Study in the morning. 加油！';

const SPECIAL = ['<|im_start|>', '<|im_end|>', '<think>', '</think>'];
const THINKING = ['<think>', '\nMornings', ' look', ' best.\n', '</think>'];
const ANSWER = ['\n\nStudy', ' in', ' the', ' morning.', ' 加油', '！'];
/** The engine learns the think tags from it. Plain ChatML would be taken for a model with none. */
const TEMPLATE =
  "{% for m in messages %}{{ '<|im_start|>' + m.role + ':\\n' }}" +
  "{% if m.reasoning_content %}{{ '<think>\\n' + m.reasoning_content + '\\n</think>' }}{% endif %}" +
  "{{ m.content + '<|im_end|>\\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant:\\n' }}{% endif %}";
const WIDTH = 288;
const HEAD = 32;

const tokenType = (token: string): number =>
  token.startsWith('<|') ? /* control */ 3 : SPECIAL.includes(token) ? /* added */ 4 : 1;

/** GPT-2's alphabet, in which every byte is a printable character. */
function byteAlphabet(): string[] {
  let moved = 0;
  return Array.from({ length: 256 }, (_, byte) => {
    const printable = (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
    return String.fromCodePoint(printable ? byte : 256 + moved++);
  });
}

const zeros = (across: number, down: number): Tensor => [
  [across, down],
  new Float32Array(across * down),
];
const ones = (size: number): Tensor => [[size], new Float32Array(size).fill(1)];

interface Options {
  /** Repeats its answer until it is stopped. */
  endless?: boolean;
  /** Zero weights cost the same arithmetic as trained ones, so these make it a real load. */
  layers?: number;
  feedForward?: number;
}

/**
 * A model file that the real engine runs. Its embeddings are the identity and its blocks are zero,
 * so its output matrix alone decides the next token, and it says the same thing every time.
 */
export function tinyModel({ endless, layers = 1, feedForward = 32 }: Options = {}): Buffer {
  const alphabet = byteAlphabet();
  const spell = (word: string): string => [...Buffer.from(word)].map((b) => alphabet[b]).join('');
  const script = ['\n', ...THINKING, ...ANSWER].map(spell);
  const tokens = [...new Set([...alphabet, ...SPECIAL, ...script, 'qq'])];

  const [embeddings, output] = [zeros(WIDTH, tokens.length), zeros(WIDTH, tokens.length)];
  tokens.forEach((_, id) => (embeddings[1][id * WIDTH + id] = 1));
  function follow(word: string, next: string, weight: number): void {
    output[1][tokens.indexOf(next) * WIDTH + tokens.indexOf(word)] = weight;
  }
  script.forEach((word, i) => follow(word, script[i + 1] ?? '<|im_end|>', 10));
  if (endless) follow(spell(' the'), spell(' in'), 20);

  const tensors: Record<string, Tensor> = {
    token_embd: embeddings,
    output_norm: ones(WIDTH),
    output,
  };
  const block = {
    attn_norm: ones(WIDTH),
    attn_q: zeros(WIDTH, HEAD),
    attn_k: zeros(WIDTH, HEAD),
    attn_v: zeros(WIDTH, HEAD),
    attn_output: zeros(HEAD, WIDTH),
    attn_q_norm: ones(HEAD),
    attn_k_norm: ones(HEAD),
    ffn_norm: ones(WIDTH),
    ffn_gate: zeros(WIDTH, feedForward),
    ffn_up: zeros(WIDTH, feedForward),
    ffn_down: zeros(feedForward, WIDTH),
  };
  for (let layer = 0; layer < layers; layer++) {
    for (const [name, tensor] of Object.entries(block)) tensors[`blk.${layer}.${name}`] = tensor;
  }

  return ggufOf(tensors, {
    'general.architecture': 'qwen3',
    'general.name': 'Qwen3 test pattern',
    'qwen3.context_length': 4096,
    'qwen3.embedding_length': WIDTH,
    'qwen3.block_count': layers,
    'qwen3.feed_forward_length': feedForward,
    'qwen3.attention.head_count': 1,
    'qwen3.attention.head_count_kv': 1,
    'qwen3.attention.key_length': HEAD,
    'qwen3.attention.value_length': HEAD,
    'qwen3.attention.layer_norm_rms_epsilon': 1e-6,
    'tokenizer.chat_template': TEMPLATE,
    'tokenizer.ggml.model': 'gpt2',
    'tokenizer.ggml.pre': 'qwen2',
    'tokenizer.ggml.tokens': tokens,
    'tokenizer.ggml.token_type': tokens.map(tokenType),
    'tokenizer.ggml.merges': ['q q'],
    'tokenizer.ggml.bos_token_id': tokens.indexOf('<|im_start|>'),
    'tokenizer.ggml.eos_token_id': tokens.indexOf('<|im_end|>'),
  });
}
