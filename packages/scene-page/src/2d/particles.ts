import type { DescriptionOf, SceneEffect } from '@twosharp/protocol/scene';

import type { SceneNode } from '../scene-model';
import { toCssColor } from '../textures/paint-artwork';
import { type Transform, transformPoint } from './transforms';

/** For a whole scene. New particles are dropped above it. */
const MAXIMUM_PARTICLE_COUNT = 3000;
const BURST = { speed: 260, lifetime: 0.7, size: 8, gravity: -380, direction: 0, spread: 360 };

type Emission = typeof BURST;

interface Particle {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  gravity: number;
  size: number;
  age: number;
  lifetime: number;
  color: string;
}

/** Simulates particles in scene coordinates. They exist only in the page, so they cost the program nothing. */
export class Particles {
  /** Bursts have the key null. */
  private readonly particlesBySource = new Map<SceneNode | null, Particle[]>();
  private readonly emissionRemainders = new WeakMap<SceneNode, number>();
  count = 0;

  clear(): void {
    this.particlesBySource.clear();
    this.count = 0;
  }

  addBurst({ x, y, color, count }: Extract<SceneEffect, { kind: 'burst' }>): void {
    for (let index = 0; index < count; index++) this.addParticle(null, x, y, color, BURST);
  }

  emit(node: SceneNode, emitter: DescriptionOf<'emitter'>, transform: Transform, seconds: number): void {
    const dueCount = (this.emissionRemainders.get(node) ?? 0) + emitter.rate * seconds;
    this.emissionRemainders.set(node, dueCount % 1);
    const direction = emitter.direction + (Math.atan2(transform[1], transform[0]) * 180) / Math.PI;
    for (let index = 1; index <= dueCount; index++) {
      const [x, y] = transformPoint(transform, (Math.random() - 0.5) * emitter.width, 0);
      this.addParticle(node, x, y, toCssColor(node.color), { ...emitter, direction });
    }
  }

  advance(seconds: number): void {
    this.count = 0;
    for (const [source, particles] of this.particlesBySource) {
      for (const particle of particles) {
        particle.age += seconds;
        particle.velocityY += particle.gravity * seconds;
        particle.x += particle.velocityX * seconds;
        particle.y += particle.velocityY * seconds;
      }
      const survivors = particles.filter(({ age, lifetime }) => age < lifetime);
      this.count += survivors.length;
      if (survivors.length > 0) this.particlesBySource.set(source, survivors);
      else this.particlesBySource.delete(source);
    }
  }

  /** The context must be in scene coordinates. */
  draw(context: CanvasRenderingContext2D, source: SceneNode | null, opacity: number): void {
    for (const { x, y, size, age, lifetime, color } of this.particlesBySource.get(source) ?? []) {
      const remainingLife = 1 - (age / lifetime) ** 2;
      context.globalAlpha = opacity * remainingLife;
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, (size / 2) * remainingLife, 0, 2 * Math.PI);
      context.fill();
    }
  }

  private addParticle(
    source: SceneNode | null,
    x: number,
    y: number,
    color: string,
    emission: Emission,
  ): void {
    if (this.count >= MAXIMUM_PARTICLE_COUNT || emission.lifetime === 0) return;
    const radians = ((emission.direction + (Math.random() - 0.5) * emission.spread) * Math.PI) / 180;
    const speed = emission.speed * (0.35 + 0.65 * Math.random());
    const particles = this.particlesBySource.get(source) ?? [];
    this.particlesBySource.set(source, particles);
    this.count++;
    particles.push({
      x,
      y,
      velocityX: Math.cos(radians) * speed,
      velocityY: Math.sin(radians) * speed,
      gravity: emission.gravity,
      size: emission.size * (0.6 + 0.4 * Math.random()),
      age: 0,
      lifetime: emission.lifetime,
      color,
    });
  }
}
