/** Lists every buffer that pages of this context start playing in `window.sources`. */
export const watchSounds = (context) =>
  context.addInitScript(`
    window.sources = [];
    const { start, stop } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...args) {
      if (this.context instanceof AudioContext) sources.push(this);
      return start.apply(this, args);
    };
    AudioBufferSourceNode.prototype.stop = function (...args) {
      this.stopped = true;
      return stop.apply(this, args);
    };`);

export const loopsPlaying = (page) =>
  page.evaluate('sources.filter((each) => each.loop && !each.stopped).length');

export const chimesPlayed = (page) => page.evaluate('sources.filter((each) => !each.loop).length');
