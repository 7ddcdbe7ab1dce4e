import type { Bitmap, Box, Render } from '../../interfaces/pixels';

// Plain WebGL 1, so that a test can run it in Chromium and compare it with `renderPixels`.

type Gl = WebGLRenderingContext;

const VERTEX_SHADER = `
attribute vec2 corner;
varying vec2 place;
void main() {
  place = corner;
  gl_Position = vec4(corner * 2.0 - 1.0, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `
precision highp float;
uniform sampler2D photo;
uniform sampler2D paper;
uniform vec3 toX;
uniform vec3 toY;
uniform vec3 toW;
uniform vec4 part;
uniform vec2 levels;
varying vec2 place;
void main() {
  vec3 from = vec3(place, 1.0);
  vec2 at = vec2(dot(toX, from), dot(toY, from)) / dot(toW, from);
  vec3 lit = texture2D(photo, (at - part.xy) / part.zw).rgb / texture2D(paper, at).rgb;
  bool outside = at.x < 0.0 || at.x > 1.0 || at.y < 0.0 || at.y > 1.0;
  gl_FragColor = vec4(outside ? vec3(1.0) : (lit - levels.x) / (levels.y - levels.x), 1.0);
}`;

const WHITE: Bitmap = { width: 1, height: 1, data: new Uint8Array([255, 255, 255, 255]) };

export type Drawing = Omit<Render, 'photoScale' | 'quality'>;

export interface PageShader {
  /**
   * Draws into the framebuffer that it returns, top row first. `source` shows `part` of the photo,
   * given in fractions. It throws rather than leave a wrong picture.
   */
  draw(source: TexImageSource, part: Box, drawing: Drawing): WebGLFramebuffer;
  /** The top left of the latest drawing. */
  read(width: number, height: number): Bitmap;
}

function linkProgram(gl: Gl): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.bindAttribLocation(program, 0, 'corner');
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) throw new Error('The shader did not link.');
  return program;
}

function createTexture(gl: Gl, unit: number): WebGLTexture {
  const texture = gl.createTexture();
  gl.activeTexture(gl.TEXTURE0 + unit);
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}

export function createPageShader(gl: Gl): PageShader {
  const { TEXTURE_2D, RGBA, UNSIGNED_BYTE, FRAMEBUFFER } = gl;
  const program = linkProgram(gl);
  const uniform = (name: string): WebGLUniformLocation | null =>
    gl.getUniformLocation(program, name);
  const photo = createTexture(gl, 0);
  createTexture(gl, 1);
  const page = createTexture(gl, 2);
  const framebuffer = gl.createFramebuffer();
  gl.useProgram(program);
  gl.uniform1i(uniform('photo'), 0);
  gl.uniform1i(uniform('paper'), 1);
  gl.bindFramebuffer(FRAMEBUFFER, framebuffer);
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array([0, 0, 1, 0, 0, 1, 1, 1]), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);

  function fill(unit: number, width: number, height: number, data: Uint8Array | null): void {
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.texImage2D(TEXTURE_2D, 0, RGBA, width, height, 0, RGBA, UNSIGNED_BYTE, data);
  }

  function attach(texture: WebGLTexture): void {
    gl.framebufferTexture2D(FRAMEBUFFER, gl.COLOR_ATTACHMENT0, TEXTURE_2D, texture, 0);
    if (gl.checkFramebufferStatus(FRAMEBUFFER) !== gl.FRAMEBUFFER_COMPLETE)
      throw new Error('The graphics processor did not take the picture.');
  }

  function paintBlack({ widthPx, heightPx, blackBoxes }: Drawing): void {
    gl.enable(gl.SCISSOR_TEST);
    gl.clearColor(0, 0, 0, 1);
    for (const [left, top, width, height] of blackBoxes) {
      const [x, y] = [Math.floor(left * widthPx), Math.floor(top * heightPx)];
      const right = Math.ceil((left + width) * widthPx);
      gl.scissor(x, y, right - x, Math.ceil((top + height) * heightPx) - y);
      gl.clear(gl.COLOR_BUFFER_BIT);
    }
    gl.disable(gl.SCISSOR_TEST);
  }

  return {
    draw(source, part, drawing) {
      const { widthPx, heightPx, toPhoto, lighting } = drawing;
      gl.activeTexture(gl.TEXTURE0);
      gl.texImage2D(TEXTURE_2D, 0, RGBA, RGBA, UNSIGNED_BYTE, source);
      // expo-gl makes an empty texture of a file that it cannot read, and that would draw black.
      attach(photo);
      const paper = lighting?.paper ?? WHITE;
      fill(1, paper.width, paper.height, new Uint8Array(paper.data));
      fill(2, widthPx, heightPx, null);
      attach(page);
      ['toX', 'toY', 'toW'].forEach((name, row) =>
        gl.uniform3fv(uniform(name), new Float32Array(toPhoto.slice(row * 3, row * 3 + 3))),
      );
      gl.uniform4fv(uniform('part'), new Float32Array(part));
      gl.uniform2fv(
        uniform('levels'),
        new Float32Array([lighting?.black ?? 0, lighting?.white ?? 1]),
      );
      gl.viewport(0, 0, widthPx, heightPx);
      gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
      paintBlack(drawing);
      // This also runs expo-gl's queued calls, which a snapshot would not wait for.
      const error = gl.getError();
      if (error !== gl.NO_ERROR) throw new Error(`Drawing failed with code ${error}.`);
      return framebuffer;
    },

    read(width, height) {
      const data = new Uint8Array(width * height * 4);
      gl.readPixels(0, 0, width, height, RGBA, UNSIGNED_BYTE, data);
      return { width, height, data };
    },
  };
}
