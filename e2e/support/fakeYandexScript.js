/* global window, ResizeObserver */

// The part of Yandex's JavaScript API v3 that the map page uses, written from @yandex/ymaps3-types. It draws no tiles.
(() => {
  class Entity {
    constructor(props, element) {
      this.props = props;
      this.element = element;
    }
  }
  class YMapDefaultSchemeLayer extends Entity {}
  class YMapDefaultFeaturesLayer extends Entity {}
  class YMapListener extends Entity {}
  class YMapMarker extends Entity {
    wrapper = window.document.createElement('div');
  }

  class YMap {
    children = new Set();

    constructor(container, props) {
      Object.assign(this, { container, props }, props.location);
      container.style.cssText = 'position: relative; overflow: hidden';
      new ResizeObserver(() => this.notify('onResize', {})).observe(container);
      window.fakeYandexMap = this;
    }

    get size() {
      return { x: this.container.clientWidth, y: this.container.clientHeight };
    }

    /** North-west, then south-east: the order that differs from a bbox. */
    get bounds() {
      const [lng, lat] = this.center;
      const lngPerPx = 360 / (256 * 2 ** this.zoom);
      const lngOffset = (lngPerPx * this.size.x) / 2;
      const latOffset =
        (lngPerPx * Math.cos((lat * Math.PI) / 180) * this.size.y) / 2;
      return [
        [lng - lngOffset, lat + latOffset],
        [lng + lngOffset, lat - latOffset],
      ];
    }

    listChildren(type) {
      return [...this.children].filter((child) => child instanceof type);
    }

    addChild(child) {
      this.children.add(child);
      if (child instanceof YMapMarker) {
        if (this.listChildren(YMapDefaultFeaturesLayer).length === 0) {
          throw new Error('YMapMarker needs YMapDefaultFeaturesLayer');
        }
        this.container.appendChild(child.wrapper).append(child.element);
        this.positionMarker(child);
      }
      return this;
    }

    removeChild(child) {
      this.children.delete(child);
      child.wrapper?.remove();
      return this;
    }

    setLocation({ center = this.center, zoom = this.zoom }) {
      Object.assign(this, { center, zoom });
      this.notify('onUpdate', {
        location: { center, zoom, bounds: this.bounds },
      });
    }

    positionMarker({ wrapper, props: { coordinates, zIndex } }) {
      const [[west, north], [east, south]] = this.bounds;
      Object.assign(wrapper.style, {
        position: 'absolute',
        zIndex,
        left: `${(100 * (coordinates[0] - west)) / (east - west)}%`,
        top: `${(100 * (north - coordinates[1])) / (north - south)}%`,
      });
    }

    notify(handlerName, event) {
      this.listChildren(YMapMarker).forEach((marker) =>
        this.positionMarker(marker)
      );
      this.listChildren(YMapListener).forEach(({ props }) =>
        props[handlerName]?.(event)
      );
    }
  }

  window.receivedMessages = [];
  window.addEventListener('message', ({ data }) =>
    window.receivedMessages.push(data)
  );

  // The classes exist only once ready resolves.
  window.ymaps3 = {
    ready: new Promise((resolve) =>
      window.addEventListener('load', resolve)
    ).then(() => {
      Object.assign(window.ymaps3, {
        YMap,
        YMapDefaultSchemeLayer,
        YMapDefaultFeaturesLayer,
        YMapListener,
        YMapMarker,
      });
    }),
  };
})();
