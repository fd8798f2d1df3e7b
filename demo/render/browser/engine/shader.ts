import type { Vector3 } from 'three';
import {
  ATLAS_COLUMNS,
  KEY_DIRECTION,
  KEY_LIGHTS,
  LIGHT_COUNT,
  LIGHT_DIRECTIONS,
  SKY_LIGHTS,
  SUN_DIRECTION,
  SUN_LIGHTS,
  TILE_SIZE,
} from './lights';

const vec3 = (vector: Vector3) => `vec3(${vector.toArray().map((part) => part.toFixed(4))})`;

/** Written out light by light, because software WebGL indexes uniform arrays slowly. */
function averageOfLights(first: number, count: number): string {
  const terms = LIGHT_DIRECTIONS.slice(first, first + count).map((direction, offset) => {
    const light = first + offset;
    const rows = [0, 1, 2].map((row) => `shadowRows[${light * 3 + row}]`);
    const tile = [light % ATLAS_COLUMNS, Math.floor(light / ATLAS_COLUMNS)];
    const corner = `ivec2(${tile.map((index) => index * TILE_SIZE)})`;
    const jitter = ['jitter', '-jitter', 'jitter.yx', '-jitter.yx'][light % 4];
    return `max(dot(n, ${vec3(direction)}), 0.) * lit(point, ${rows}, ${corner}, ${jitter})`;
  });
  return `(${terms.join('\n + ')}) / ${count}.`;
}

/** Geometry arrives in world space; see `bake`. */
export const vertexShader = /* glsl */ `
  centroid varying vec3 vPosition;
  centroid varying vec3 vNormal;
  varying vec2 vUv;
  void main() {
    vPosition = position;
    vNormal = normal;
    vUv = uv;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.);
  }
`;

export const fragmentShader = /* glsl */ `
  centroid varying vec3 vPosition;
  centroid varying vec3 vNormal;
  varying vec2 vUv;
  uniform sampler2D map, shadowAtlas;
  uniform vec4 shadowRows[${LIGHT_COUNT * 3}], sunPatch, bulb;
  uniform vec3 colour, skyLight, keyLight, sunLight;
  uniform float mapScale, gloss, metal, sheen, glow, piercing, opacity, shadowBias, bulbPierced;

  float lit(vec4 point, vec4 across, vec4 up, vec4 along, ivec2 corner, vec2 jitter) {
    vec2 texel = clamp(vec2(dot(point, across), dot(point, up)) + jitter, 0., ${TILE_SIZE - 1}.);
    return step(min(dot(point, along), .999), texelFetch(shadowAtlas, corner + ivec2(texel), 0).r);
  }

  float windowPanes() {
    vec3 across = normalize(cross(vec3(0., 1., 0.), ${vec3(SUN_DIRECTION)}));
    vec3 offset = (vPosition - sunPatch.xyz) / sunPatch.w;
    vec2 q = abs(vec2(dot(offset, across), dot(offset, cross(${vec3(SUN_DIRECTION)}, across))));
    return smoothstep(1.03, .95, q.x) * smoothstep(1.33, 1.24, q.y)
      * smoothstep(.005, .06, q.x) * smoothstep(0., .05, abs(q.y - .45));
  }

  vec3 bulbLight(vec3 n) {
    vec3 ray = bulb.xyz - vPosition;
    vec3 towards = normalize(ray);
    vec2 angles = vec2(atan(towards.x, towards.z) * 34., asin(towards.y) * 34.);
    float spots = 3. * smoothstep(.3, .9, cos(angles.x) * cos(angles.y))
      * smoothstep(-.7, .2, cos(angles.y / 4.));
    return vec3(1., .66, .32) * bulb.w * max(dot(n, towards), 0.) / (.25 + dot(ray, ray))
      * mix(1., .4 + spots, bulbPierced);
  }

  // What shiny things reflect: a dim room with two soft boxes.
  vec3 surroundings(vec3 ray) {
    float blur = mix(.4, .03, gloss);
    vec3 room = mix(vec3(.42, .35, .28), vec3(.85), smoothstep(-.1 - blur, .5 + blur, ray.y));
    room *= 1. + .5 * gloss * sin(ray.x * 6. + ray.y * 3. + 3.6);
    return room
      + 3.2 * gloss * smoothstep(.92 - blur, .92 + blur, dot(ray, ${vec3(KEY_DIRECTION)}))
      + 1.6 * gloss * smoothstep(.93 - blur, .93 + blur, dot(ray, vec3(.85, .2, .48)));
  }

  vec3 toDisplay(vec3 light) {
    float peak = max(light.r, max(light.g, light.b));
    if (peak > .8) {
      float compressed = 1. - .04 / (peak - .6);
      light = mix(vec3(compressed), light * compressed / peak, 1. / (1. + .5 * (peak - compressed)));
    }
    return sRGBTransferOETF(vec4(light, 1.)).rgb;
  }

  void main() {
    vec3 n = normalize(gl_FrontFacing ? vNormal : -vNormal);
    vec3 view = normalize(cameraPosition - vPosition);
    vec4 point = vec4(vPosition + n * shadowBias, 1.);
    vec2 jitter = 2. * fract(gl_FragCoord.xy * mat2(.7549, .5698, .5698, .3247)) - 1.;
    vec3 texel = texture2D(map, vUv * mapScale).rgb;
    vec3 albedo = colour * mix(texel, vec3(1. - .6 * texel.r), step(.01, piercing));

    float sky = ${averageOfLights(0, SKY_LIGHTS)};
    float key = ${averageOfLights(SKY_LIGHTS, KEY_LIGHTS)};
    float sun = ${averageOfLights(SKY_LIGHTS + KEY_LIGHTS, SUN_LIGHTS)};
    float openness = clamp(sky / max(.28 + .24 * n.y, .05), 0., 1.);
    vec3 bounce = vec3(1., .91, .8) * (.2 - .11 * n.y + (.06 + .14 * max(n.x, 0.)) * openness);
    vec3 light = sky * skyLight + key * keyLight + sun * windowPanes() * sunLight
      + bounce + bulbLight(n);

    float grazing = 1. - abs(dot(n, view));
    vec3 nap = sheen * pow(grazing, 2.2) * (albedo * 1.5 + .035 * texel);
    vec3 reflectance = mix(vec3(gloss * (.045 + .4 * pow(grazing, 5.))), albedo, metal);
    vec3 result = (albedo * (1. - metal) * (1. - .25 * sheen) + nap) * light
      + reflectance * surroundings(reflect(-view, n)) * (.4 + .6 * openness)
      + albedo * glow + piercing * texel.r * vec3(1., .68, .28);

    // Glass and voile look denser where they turn away from the eye, and glass throws glints.
    float glint = gloss * step(opacity, .99)
      * smoothstep(.955, .98, dot(reflect(-view, n), ${vec3(KEY_DIRECTION)}));
    float density = mix(opacity, 1., pow(grazing, 1.6));
    gl_FragColor = mix(vec4(toDisplay(result), density), vec4(1.), .7 * glint);
  }
`;
