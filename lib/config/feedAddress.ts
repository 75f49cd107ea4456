const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

/** HTTPS, or plain HTTP on loopback for development. */
export const isSafeFeedAddress = ({ protocol, hostname }: URL) =>
  protocol === "https:" || (protocol === "http:" && LOOPBACK.includes(hostname));
